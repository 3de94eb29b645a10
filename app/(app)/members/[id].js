export { MemberScreen as default } from '../../../src/screens/company/MemberScreen';

export { TeamScreen as default } from '../../src/screens/records/TeamScreen';

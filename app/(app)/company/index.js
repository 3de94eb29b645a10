export { CompanyScreen as default } from '../../../src/screens/company/CompanyScreen';

export { PartnersScreen as default } from '../../../src/screens/partners/PartnersScreen';

export { AddressScreen as default } from '../../../src/screens/documents/AddressScreen';

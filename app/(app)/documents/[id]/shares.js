export { DocumentSharesScreen as default } from '../../../../src/screens/shares/DocumentSharesScreen';

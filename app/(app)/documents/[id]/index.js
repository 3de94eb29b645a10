export { DocumentScreen as default } from '../../../../src/screens/documents/DocumentScreen';

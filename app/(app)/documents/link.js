export { LinkDocumentsScreen as default } from '../../../src/screens/documents/LinkDocumentsScreen';

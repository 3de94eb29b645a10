export { NewDocumentScreen as default } from '../../../src/screens/documents/NewDocumentScreen';

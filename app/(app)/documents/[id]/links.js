export { LinksScreen as default } from '../../../../src/screens/documents/LinksScreen';

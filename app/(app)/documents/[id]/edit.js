export { EditorScreen as default } from '../../../../src/screens/documents/EditorScreen';

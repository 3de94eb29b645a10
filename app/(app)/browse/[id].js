export { DetailFolderScreen as default } from '../../../src/screens/folders/FolderScreen';

export { FolderScreen as default } from '../../../../src/screens/folders/FolderScreen';

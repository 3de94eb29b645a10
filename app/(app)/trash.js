export { TrashScreen as default } from '../../src/screens/trash/TrashScreen';

export { OfflineStorageScreen as default } from '../../src/screens/offline/OfflineStorageScreen';

export { VersionsScreen as default } from '../../../../src/screens/documents/VersionsScreen';

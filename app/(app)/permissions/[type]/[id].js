export { PermissionsScreen as default } from '../../../../src/screens/permissions/PermissionsScreen';

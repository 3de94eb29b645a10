export { InviteStaffScreen as default } from '../../../src/screens/invites/InviteStaffScreen';

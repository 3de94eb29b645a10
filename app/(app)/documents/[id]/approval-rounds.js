export { ApprovalRoundsScreen as default } from '../../../../src/screens/approvals/ApprovalRoundsScreen';

export { ApprovalScreen as default } from '../../../../src/screens/approvals/ApprovalScreen';

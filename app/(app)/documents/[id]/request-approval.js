export { RequestApprovalScreen as default } from '../../../../src/screens/approvals/RequestApprovalScreen';

import { formatMoment } from '../../formatting/dates';
import { APPROVAL_STATUSES, joinDetails } from '../../formatting/text';

export const STATUS_PILLS = {
  ...APPROVAL_STATUSES,
  pending: { label: 'Pending', tone: 'warning' },
  cancelled: { label: 'Cancelled' },
};

export const DECISION_PILLS = {
  approve: { label: 'Approved', icon: 'check', tone: 'success' },
  changes: { label: 'Requested changes', icon: 'pencil-outline', tone: 'error' },
};

export const CANCEL_REASONS = {
  withdrawn: 'The request was withdrawn.',
  new_version: 'A newer version was saved.',
  approver_lost_access: 'An approver lost access to the document.',
  trashed: 'The document was moved to the trash.',
};

export function getApproverPill(approval, approver) {
  const undecidedLabel = approval.status === 'pending' ? 'Waiting' : 'No decision';
  return DECISION_PILLS[approver.decision] ?? { label: undecidedLabel };
}

export function describeApproverActivity({ decidedAt, remindedAt }) {
  if (decidedAt) return formatMoment(decidedAt);
  return remindedAt ? joinDetails('Reminded', formatMoment(remindedAt)) : null;
}

export function describeRequest({ requester, createdAt }, viewerId) {
  const name = requester.id === viewerId ? 'you' : requester.displayName;
  return joinDetails(`Asked by ${name}`, formatMoment(createdAt));
}

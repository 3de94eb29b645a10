import { isPast } from 'date-fns';

import { formatDate, formatShortMoment } from '../../formatting/dates';
import { formatCount, joinDetails } from '../../formatting/text';

export function describePartnerState(partner, isCollecting) {
  if (partner.inviteExpiresAt) {
    return isPast(partner.inviteExpiresAt)
      ? { label: 'Invite expired', tone: 'error' }
      : { label: `Invited, until ${formatDate(partner.inviteExpiresAt)}`, tone: 'warning' };
  }
  if (partner.deliveredCount > 0) {
    const label = joinDetails(
      `${partner.deliveredCount} ${isCollecting ? 'delivered' : 'added'}`,
      formatShortMoment(partner.lastDeliveredAt),
    );
    return { label, icon: 'check', tone: 'success' };
  }
  return isCollecting ? { label: 'Nothing delivered yet', tone: 'neutral' } : null;
}

function describeDocuments(documentCount) {
  return documentCount === 0
    ? 'every document added to this folder'
    : `the ${formatCount(documentCount, 'document')} in this folder and its subfolders`;
}

export function describeInviteAccess({ folder, documentCount }) {
  return folder.inCollect
    ? 'Collect is on: they can upload with either role, and see only their own documents.'
    : `They will see ${describeDocuments(documentCount)}, and nothing outside it.`;
}

export const describeCollectOff = ({ documentCount }) =>
  `Partners will see ${describeDocuments(documentCount)}, including each other’s uploads and names.`;

export function describeUnsharing({ folder, partnerCount, otherPartnerCount, inheritsCollect }) {
  const exposesUploads = folder.collectMode && !inheritsCollect && otherPartnerCount > 0;
  return [
    partnerCount > 0
      ? `${formatCount(partnerCount, 'partner')} will lose access to this folder. Their uploads stay.`
      : 'You can share it again at any time.',
    exposesUploads &&
      `Collect also ends, so ${formatCount(otherPartnerCount, 'partner')} of the folders above or inside it will see other people’s documents here.`,
  ]
    .filter(Boolean)
    .join(' ');
}

import { formatDate, formatShortMoment, formatTime } from '../../formatting/dates';
import { formatCount, joinDetails } from '../../formatting/text';

const TOKEN_EDGE_LENGTH = 3;

export const isShareLive = (share) => share.status === 'active' || share.status === 'exhausted';

export const formatDeadline = (date) => `${formatDate(date)}, ${formatTime(date)}`;

export function describeStatus({ status, maxOpeners }) {
  const exhaustedLabel =
    maxOpeners === 1 ? 'Opener limit reached' : `All ${maxOpeners} openers used`;
  return {
    active: { label: 'Active', tone: 'success' },
    exhausted: { label: exhaustedLabel, tone: 'warning' },
    expired: { label: 'Expired', tone: 'neutral' },
    revoked: { label: 'Revoked', tone: 'error' },
  }[status];
}

export function describeEnd(share) {
  if (share.status === 'revoked') return `Ended ${formatDeadline(share.revokedAt)}`;
  return `${isShareLive(share) ? 'Expires' : 'Ended'} ${formatDeadline(share.expiresAt)}`;
}

function describeMark(verb, versionNumber, currentVersion) {
  const isCurrent = versionNumber === currentVersion;
  return {
    label: `${verb} v${versionNumber}${isCurrent ? '' : `, now at v${currentVersion}`}`,
    icon: verb === 'Confirmed' ? 'check-decagram' : 'eye-check-outline',
    tone: isCurrent ? (verb === 'Confirmed' ? 'success' : 'accent') : 'warning',
  };
}

/** The furthest step that any device has reached. */
export function describeProgress(share) {
  if (share.confirmedVersion) {
    return describeMark('Confirmed', share.confirmedVersion, share.document.currentVersion);
  }
  if (share.openerCount === 0) return { label: 'Not opened', tone: 'neutral' };
  const step = share.readCount > 0 ? 'Read' : 'Opened';
  return { label: share.requireConfirm ? `${step}, not confirmed` : step, tone: 'accent' };
}

/** A confirmation implies the read mark, which then shows only if it is for a later version. */
export function describeOpenerMarks({ readVersion, confirmedVersion }, currentVersion) {
  return [
    confirmedVersion && describeMark('Confirmed', confirmedVersion, currentVersion),
    readVersion > (confirmedVersion ?? 0) && describeMark('Read', readVersion, currentVersion),
  ].filter(Boolean);
}

export function describeVisits({ visitCount, lastVisitAt, furthestPage, pageCount }) {
  return joinDetails(
    formatCount(visitCount, 'visit'),
    formatShortMoment(lastVisitAt),
    furthestPage && `Reached page ${furthestPage} of ${pageCount}`,
  );
}

export function describeEvent({ type, versionNumber }) {
  return {
    open: { title: `Opened v${versionNumber}`, icon: 'link-variant', tone: 'neutral' },
    read: { title: `Marked v${versionNumber} as read`, icon: 'eye-check-outline', tone: 'accent' },
    confirm: { title: `Confirmed v${versionNumber}`, icon: 'check-decagram', tone: 'success' },
    download: { title: `Downloaded v${versionNumber}`, icon: 'download-outline', tone: 'neutral' },
    refused: { title: 'Refused: limit reached', icon: 'cancel', tone: 'error' },
  }[type];
}

export function describeSettings(share) {
  return joinDetails(
    `Watermark “${share.watermark}”`,
    share.requireConfirm && 'Confirmation required',
    share.allowDownload && 'Download allowed',
  );
}

/** "docs.example.com/s/5b3…a8f" */
export function abbreviateUrl({ url, token }) {
  const shortToken = `${token.slice(0, TOKEN_EDGE_LENGTH)}…${token.slice(-TOKEN_EDGE_LENGTH)}`;
  return url.replace(/^https?:\/\//, '').replace(token, shortToken);
}

export const describeRevokedShares = (shareCount) =>
  `${formatCount(shareCount, 'external share')} will stop working for good.`;

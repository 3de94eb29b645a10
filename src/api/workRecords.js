/**
 * Only the viewer's own record is stored, as a change of superior ends access to others.
 * @typedef {{ from?: string, to?: string, timeZone: string }} DateRange
 */

const RUNS_PER_PAGE = 20;

/** @param {DateRange} range */
export const getRecordResource = (memberId, range, viewerId) => ({
  path: `/members/${memberId}/record`,
  params: { ...range, limit: RUNS_PER_PAGE },
  isPersisted: memberId === viewerId,
});

/** @param {DateRange} range */
export const getRecordSummaryResource = (memberId, range, viewerId) => ({
  path: `/members/${memberId}/record/summary`,
  params: range,
  isPersisted: memberId === viewerId,
});

/** @param {DateRange} range */
export const getRecordExportResource = (memberId, range) => ({
  path: `/members/${memberId}/record/export`,
  params: range,
});

export const getTeamResource = () => ({ path: '/team', isPersisted: false });

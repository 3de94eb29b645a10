/** @typedef {{ from?: string, to?: string, timeZone: string }} DateRange */

const RUNS_PER_PAGE = 20;

/** @param {DateRange} range */
export const getRecordResource = (memberId, range) => ({
  path: `/members/${memberId}/record`,
  params: { ...range, limit: RUNS_PER_PAGE },
});

/** @param {DateRange} range */
export const getRecordSummaryResource = (memberId, range) => ({
  path: `/members/${memberId}/record/summary`,
  params: range,
});

/** @param {DateRange} range */
export const getRecordExportResource = (memberId, range) => ({
  path: `/members/${memberId}/record/export`,
  params: range,
});

export const getTeamResource = () => ({ path: '/team' });

/**
 * A search's filters have the names of the parameters of `GET /search`, plus `folderName` and
 * `authorName` for display.
 */
import { addDays } from 'date-fns';

import { formatDate } from '../../formatting/dates';
import { APPROVAL_STATUSES, DETAIL_SEPARATOR } from '../../formatting/text';
import { getCalendarDay, getDayStart } from '../../formatting/timeZones';

export const RELATION_LABELS = {
  mine: 'Mine',
  followed: 'Followed',
  shared_with_me: 'Shared with me',
};

export const TYPE_LABELS = {
  richtext: 'Rich text',
  pdf: 'PDF',
  word: 'Word',
  sheet: 'Spreadsheet',
  slides: 'Slides',
  image: 'Image',
  video: 'Video',
  text: 'Text file',
  other: 'Other file',
  folder: 'Folder',
};

export const APPROVAL_LABELS = {
  ...Object.fromEntries(
    Object.entries(APPROVAL_STATUSES).map(([name, { label }]) => [name, label]),
  ),
  none: 'No approval asked',
};

export const DATE_PRESETS = [
  { dayCount: 1, label: 'Today' },
  { dayCount: 7, label: 'Last 7 days' },
  { dayCount: 30, label: 'Last 30 days' },
  { dayCount: 365, label: 'Last 12 months' },
];

/** By the filter names that the server uses in `filtersToDrop`. */
const FIELDS_BY_FILTER = {
  type: ['type'],
  date: ['updatedWithinDays', 'updatedFrom', 'updatedTo'],
  folder: ['folderId', 'folderName'],
  author: ['authorId', 'authorName'],
  approval_status: ['approvalStatus'],
};
const FILTER_NAMES = [...Object.keys(RELATION_LABELS), ...Object.keys(FIELDS_BY_FILTER)];

export const toggleValue = (values = [], value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** The filter fields for two calendar days, both included, in `timeZone`. */
export function createDateRange({ firstDay, lastDay }, timeZone) {
  return {
    updatedFrom: new Date(getDayStart(firstDay, timeZone)).toISOString(),
    updatedTo: new Date(getDayStart(addDays(lastDay, 1), timeZone) - 1).toISOString(),
  };
}

function describeDate({ updatedWithinDays, updatedFrom, updatedTo }, timeZone) {
  if (updatedWithinDays) {
    const preset = DATE_PRESETS.find(({ dayCount }) => dayCount === updatedWithinDays);
    return preset?.label ?? `Last ${updatedWithinDays} days`;
  }
  const days = [updatedFrom, updatedTo]
    .filter(Boolean)
    .map((moment) => formatDate(getCalendarDay(moment, timeZone)));
  if (days.length === 1) return `${updatedFrom ? 'From' : 'Until'} ${days[0]}`;
  return [...new Set(days)].join(' – ');
}

const joinLabels = (values, labels) => values?.map((value) => labels[value] ?? value).join(', ');

/** The value of the filter `name` in the member's words, or a falsy value if it is not set. */
export function describeFilter(filters, name, timeZone) {
  if (name in RELATION_LABELS) return filters.filters?.includes(name) && RELATION_LABELS[name];
  return {
    type: joinLabels(filters.type, TYPE_LABELS),
    date: describeDate(filters, timeZone),
    folder: filters.folderId && `In ${filters.folderName ?? 'a folder'}`,
    author: filters.authorId && `By ${filters.authorName ?? 'one author'}`,
    approval_status: joinLabels(filters.approvalStatus, APPROVAL_LABELS),
  }[name];
}

export const listActiveFilters = (filters) =>
  FILTER_NAMES.filter((name) => describeFilter(filters, name, 'UTC'));

export const describeFilters = (filters, timeZone) =>
  listActiveFilters(filters)
    .map((name) => describeFilter(filters, name, timeZone))
    .join(DETAIL_SEPARATOR);

export function dropFilter(filters, name) {
  if (name in RELATION_LABELS) {
    return { ...filters, filters: filters.filters.filter((relation) => relation !== name) };
  }
  const keptFields = Object.entries(filters).filter(
    ([field]) => !FIELDS_BY_FILTER[name].includes(field),
  );
  return Object.fromEntries(keptFields);
}

/** The parameters for the server. Equal filters give equal parameters. */
export function getFilterParams(filters) {
  const joinValues = (values) => (values?.length ? [...values].sort().join(',') : undefined);
  const normalizeMoment = (moment) => (moment ? new Date(moment).toISOString() : undefined);
  return {
    filters: joinValues(filters.filters),
    type: joinValues(filters.type),
    updatedWithinDays: filters.updatedWithinDays ?? undefined,
    updatedFrom: normalizeMoment(filters.updatedFrom),
    updatedTo: normalizeMoment(filters.updatedTo),
    folderId: filters.folderId ?? undefined,
    authorId: filters.authorId ?? undefined,
    approvalStatus: joinValues(filters.approvalStatus),
  };
}

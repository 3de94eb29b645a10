/** The filters of `GET /search` as SQL conditions on `cached_item AS item`. */
import { subDays } from 'date-fns';

import { getCalendarDay, getDayStart } from '../../formatting/timeZones';

export const getField = (name) => `item.json ->> '${name}'`;

export const UPDATED_AT = `unixepoch(${getField('updatedAt')}, 'subsec') * 1000`;

const matchAnyOf = (expression, values) => [
  `${expression} IN (SELECT value FROM json_each(?))`,
  JSON.stringify(values),
];

function getPeriodStart(dayCount, timeZone) {
  return getDayStart(subDays(getCalendarDay(Date.now(), timeZone), dayCount - 1), timeZone);
}

/** @returns {[string, ...unknown[]][]} Each condition, followed by its parameters. */
export function buildFilterConditions(filters, { memberId, isOwner, timeZone, rootFolderId }) {
  const { type, approvalStatus, updatedWithinDays, updatedFrom, updatedTo, folderId } = filters;
  const hasRelation = (name) => filters.filters?.includes(name);
  const creatorId = getField('createdById');
  return [
    hasRelation('mine') && [`${creatorId} = ?`, memberId],
    hasRelation('followed') && [getField('isFollowed')],
    // The Owner reaches no item through a grant.
    hasRelation('shared_with_me') && (isOwner ? ['false'] : [`${creatorId} <> ?`, memberId]),
    type?.length && matchAnyOf(`coalesce(${getField('documentType')}, 'folder')`, type),
    approvalStatus?.length && matchAnyOf(getField('approvalStatus'), approvalStatus),
    filters.authorId && [`${creatorId} = ?`, filters.authorId],
    updatedWithinDays && [`${UPDATED_AT} >= ?`, getPeriodStart(updatedWithinDays, timeZone)],
    updatedFrom && [`${UPDATED_AT} >= ?`, Date.parse(updatedFrom)],
    updatedTo && [`${UPDATED_AT} <= ?`, Date.parse(updatedTo)],
    folderId &&
      folderId !== rootFolderId && [
        "EXISTS (SELECT 1 FROM json_each(item.json, '$.path') WHERE value ->> 'id' = ?)",
        folderId,
      ],
  ].filter(Boolean);
}

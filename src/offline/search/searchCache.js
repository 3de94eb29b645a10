/** Searches the items saved on the phone. The result has the shape of `GET /search`. */
import { adapters } from '../../adapters/registry';
import { buildFilterConditions, getField, UPDATED_AT } from './filterConditions';
import { buildSnippet, highlightTitle } from './highlights';
import { buildMatchExpression, isTextPrefix, parseQuery } from './query';

export const PAGE_SIZE = 20;
const TITLE_WEIGHT = 8;

function selectMatches(membership, { required, excluded }, { filters, sort }, limit) {
  const hasQuery = required.length > 0;
  const conditions = [
    ['item.scope = ?', membership.memberId],
    hasQuery && ['item_index MATCH ?', buildMatchExpression(required, 'AND')],
    excluded.length > 0 && [
      'item.key NOT IN (SELECT rowid FROM item_index WHERE item_index MATCH ?)',
      buildMatchExpression(excluded, 'OR'),
    ],
    ...buildFilterConditions(filters, membership),
  ].filter(Boolean);
  // CROSS JOIN makes SQLite run the full-text query once, rather than once per item.
  const source = hasQuery
    ? 'item_index CROSS JOIN cached_item AS item ON item.key = item_index.rowid'
    : 'cached_item AS item';
  const isRanked = hasQuery && sort === 'relevance';
  const isOwnOrFollowed = `(${getField('createdById')} = item.scope OR ${getField('isFollowed')})`;
  return adapters.database.selectRows(
    `WITH candidate AS MATERIALIZED (
       SELECT item.key, ${isRanked ? `${isOwnOrFollowed} IS TRUE` : 'false'} AS is_yours,
              ${isRanked ? `bm25(item_index, ${TITLE_WEIGHT}, 1)` : `-${UPDATED_AT}`} AS cost
       FROM ${source} WHERE ${conditions.map(([sql]) => sql).join(' AND ')}
     )
     SELECT item.key, item.json, is_yours, (SELECT count(*) FROM candidate) AS total_count
     FROM (SELECT * FROM candidate ORDER BY is_yours DESC, cost, key LIMIT ?) AS page
     JOIN cached_item AS item USING (key) ORDER BY is_yours DESC, cost, key`,
    [...conditions.flatMap(([, ...parameters]) => parameters), limit],
  );
}

/** For each item, the first of the passages that hold the most of `phrases`. */
async function selectBestPassages(itemKeys, phrases) {
  const needles = phrases.map(
    (phrase) => ` ${phrase.words.join(' ')}${isTextPrefix(phrase) ? '' : ' '}`,
  );
  const rows = await adapters.database.selectRows(
    `SELECT item_key, page_number, text FROM cached_passage WHERE rowid IN (
       SELECT (
         SELECT rowid FROM cached_passage WHERE item_key = hit.value
         ORDER BY (SELECT count(*) FROM json_each(?) WHERE instr(words, value)) DESC, rowid LIMIT 1
       ) FROM json_each(?) AS hit
     )`,
    [JSON.stringify(needles), JSON.stringify(itemKeys)],
  );
  return new Map(rows.map((row) => [row.item_key, row]));
}

function buildHit(row, passage, phrases, memberId) {
  const item = JSON.parse(row.json);
  const snippetSegments = passage ? buildSnippet(passage.text, phrases) : [];
  const isInText = snippetSegments.some((segment) => segment.isMatch);
  const match = isInText
    ? { source: 'text', pageNumber: passage.page_number }
    : { source: 'title' };
  const group = row.is_yours ? 'yours' : 'other';
  return {
    ...item,
    group: phrases.length > 0 ? group : null,
    titleSegments: highlightTitle(item.title, phrases),
    snippetSegments,
    match: phrases.length > 0 ? match : null,
    isMine: item.createdById === memberId,
  };
}

/**
 * A hit also has `savedAt` if the document itself is saved, and not only its title.
 * @param {{ query: string, filters: object, sort: 'relevance' | 'date' }} search
 */
export async function searchCache(membership, search, limit = PAGE_SIZE) {
  const query = parseQuery(search.query);
  const isUnsearchable = search.query.trim() && query.required.length + query.excluded.length === 0;
  const rows = isUnsearchable ? [] : await selectMatches(membership, query, search, limit);
  const itemKeys = rows.map((row) => row.key);
  const passages = await selectBestPassages(itemKeys, query.required);
  const totalCount = rows[0]?.total_count ?? 0;
  return {
    items: rows.map((row) =>
      buildHit(row, passages.get(row.key), query.required, membership.memberId),
    ),
    totalCount,
    nextCursor: totalCount > limit ? String(limit) : null,
    searchedCount: await countCachedItems(membership.memberId),
  };
}

async function countCachedItems(scope) {
  const [{ count }] = await adapters.database.selectRows(
    'SELECT count(*) AS count FROM cached_item WHERE scope = ?',
    [scope],
  );
  return count;
}

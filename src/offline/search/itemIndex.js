/** Writes the offline search index. Triggers keep the FTS5 table in step with `cached_item`. */
import { adapters } from '../../adapters/registry';
import { splitPassages } from './passages';
import { listWords } from './words';

const ITEM_KEY = '(SELECT key FROM cached_item WHERE scope = ?1 AND id = ?2)';

/** FTS5 only marks a deleted row. This statement rewrites the index without its words. */
export const PURGE_STATEMENT = ["INSERT INTO item_index (item_index) VALUES ('optimize')"];

const serializeItems = (items) =>
  JSON.stringify(items.map((item) => ({ item, words: listWords(item.title).join(' ') })));

/** The statement that adds `items`, or merges their fields into the indexed ones. */
export const buildItemUpsert = (scope, items) => [
  // Without a WHERE clause, SQLite reads ON CONFLICT as a join constraint.
  `INSERT INTO cached_item (scope, id, json, title_words)
   SELECT ?, value ->> '$.item.id', value -> 'item', value ->> 'words' FROM json_each(?) WHERE true
   ON CONFLICT (scope, id) DO UPDATE
   SET json = json_patch(json, excluded.json), title_words = excluded.title_words`,
  [scope, serializeItems(items)],
];

/** The statement that merges the fields of `items` into those that are already indexed. */
export const buildItemUpdate = (scope, items) => [
  `UPDATE cached_item
   SET json = json_patch(cached_item.json, value -> 'item'), title_words = value ->> 'words'
   FROM json_each(?2) WHERE cached_item.scope = ?1 AND cached_item.id = value ->> '$.item.id'`,
  [scope, serializeItems(items)],
];

/** The statements that remove the items `ids`, with their text. */
export function buildItemDeletion(scope, ids) {
  if (ids.length === 0) return [];
  const deletion = [
    'DELETE FROM cached_item WHERE scope = ? AND id IN (SELECT value FROM json_each(?))',
    [scope, JSON.stringify(ids)],
  ];
  return [deletion, PURGE_STATEMENT];
}

export async function readIndexedItem(scope, id) {
  const [row] = await adapters.database.selectRows(
    'SELECT json FROM cached_item WHERE scope = ? AND id = ?',
    [scope, id],
  );
  return row ? JSON.parse(row.json) : null;
}

export async function readTextSource(scope, documentId) {
  const [row] = await adapters.database.selectRows(
    'SELECT text_source FROM cached_item WHERE scope = ? AND id = ?',
    [scope, documentId],
  );
  return row?.text_source ?? null;
}

/**
 * Replaces the text of an indexed document. `source` names the version that `content`
 * (`{ text, pageOffsets? }`) comes from, and is null when there is no text.
 */
export function indexText(scope, documentId, source, content) {
  const passages = splitPassages(content).map((passage) => ({
    ...passage,
    // The outer spaces let `instr` match at word boundaries.
    words: ` ${listWords(passage.text).join(' ')} `,
  }));
  return adapters.database.runStatements([
    [`DELETE FROM cached_passage WHERE item_key = ${ITEM_KEY}`, [scope, documentId]],
    [
      `INSERT INTO cached_passage
       SELECT item.key, value ->> 'pageNumber', value ->> 'words', value ->> 'text'
       FROM cached_item AS item, json_each(?3) WHERE item.scope = ?1 AND item.id = ?2`,
      [scope, documentId, JSON.stringify(passages)],
    ],
    [
      `UPDATE cached_item SET text_source = ?3 WHERE key = ${ITEM_KEY}`,
      [scope, documentId, source],
    ],
  ]);
}

export const removeText = (scope, documentId) => indexText(scope, documentId, null, { text: '' });

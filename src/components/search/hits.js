import { routes } from '../../navigation/routes';

const GROUP_TITLES = {
  yours: 'Yours and followed',
  other: 'Everything else',
  partial: 'Some of the words',
};

/** `CardList` sections. Complete matches need no heading unless own ones come before them. */
export function groupHits(hits) {
  const hasOwnHits = hits.some((hit) => hit.group === 'yours');
  return Object.entries(GROUP_TITLES).map(([group, title]) => ({
    key: group,
    title: group === 'other' && !hasOwnHits ? undefined : title,
    isMinor: true,
    items: hits.filter((hit) => (hit.group ?? 'other') === group),
  }));
}

/** The matched words as the document spells them, which can differ from the query. */
function listMatchedWords({ snippetSegments }) {
  const matches = snippetSegments.filter((segment) => segment.isMatch);
  return [...new Set(matches.map((segment) => segment.text.toLowerCase()))];
}

/** Where a hit opens: its folder, its comment, or its document at the match. */
export function getHitHref(hit) {
  if (hit.type === 'folder') return routes.folder(hit.id);
  const { source, commentId, pageNumber } = hit.match ?? {};
  if (source === 'comment') return routes.comments(hit.id, { commentId });
  const query = source === 'text' ? listMatchedWords(hit).join(' ') : '';
  return routes.document(hit.id, query ? { query, page: pageNumber } : {});
}

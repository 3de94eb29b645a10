/** A mention is "@" and a member's display name in the text of a comment. */

const MENTION_BEFORE_CURSOR = /(?:^|[^\p{L}\p{N}._])@([^@\n]{0,40})$/u;

function foldName(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Returns the text typed between an "@" and `cursor`, or null outside a mention. */
export function getMentionQuery(text, cursor) {
  return MENTION_BEFORE_CURSOR.exec(text.slice(0, cursor))?.[1] ?? null;
}

/** Returns the `members` with a word in their name that starts with `query`. */
export function filterMembersByName(members, query) {
  const foldedQuery = ` ${foldName(query)}`;
  return members.filter((member) => ` ${foldName(member.displayName)}`.includes(foldedQuery));
}

/** Completes the mention that ends at `cursor` with the name of `member`. */
export function insertMention(text, cursor, member) {
  const head = `${text.slice(0, text.lastIndexOf('@', cursor - 1))}@${member.displayName} `;
  return { text: head + text.slice(cursor).replace(/^ /, ''), cursor: head.length };
}

/** Splits `text` into `{ text, member }` parts, where `member` is set on a mention. */
export function splitMentions(text, members) {
  if (members.length === 0) return [{ text }];
  const names = members.map((member) => member.displayName).sort((a, b) => b.length - a.length);
  const pattern = new RegExp(`(@(?:${names.map(escapeRegExp).join('|')}))(?![A-Za-z])`);
  return text
    .split(pattern)
    .map((part, index) => ({
      text: part,
      member: index % 2 ? members.find((member) => `@${member.displayName}` === part) : undefined,
    }))
    .filter((part) => part.text !== '');
}

/** Returns the `members` whose mention is still in `text`. */
export function getMentionedMembers(text, members) {
  const mentions = new Set(splitMentions(text, members).map((part) => part.member?.displayName));
  return members.filter((member) => mentions.has(member.displayName));
}

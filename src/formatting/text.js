export const ROLE_LABELS = { manage: 'Manage', edit: 'Edit', view: 'View' };

export const APPROVAL_STATUSES = {
  pending: { label: 'In approval', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  changes_requested: { label: 'Changes requested', tone: 'error' },
};

/** Replaces the spaces of `text` with no-break spaces. */
export const preventWrapping = (text) => text.replaceAll(' ', '\u00a0');

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

export function formatBytes(byteCount) {
  if (byteCount < 1024) return formatCount(byteCount, 'byte');
  if (byteCount < 1024 ** 2) return `${Math.round(byteCount / 1024)} KB`;
  return `${(byteCount / 1024 ** 2).toFixed(1)} MB`;
}

/** "Liam", "Liam and Priya", "Liam, Priya and Noah". */
export function formatList(names) {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export const formatNames = (people) => formatList(people.map((person) => person.displayName));

export const formatPath = (path) => path.map((segment) => segment.name).join(' › ') || 'Documents';

/** A wrapped line never starts with the dot. */
export const DETAIL_SEPARATOR = `${preventWrapping(' ·')} `;

/** Joins the non-empty parts of a metadata line. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(DETAIL_SEPARATOR);

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => [...word][0]?.toUpperCase()).join('');
}

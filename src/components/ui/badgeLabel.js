const TYPE_LABELS = {
  pdf: 'PDF',
  word: 'DOC',
  sheet: 'XLS',
  slides: 'PPT',
  image: 'IMG',
  text: 'TXT',
};
// Office formats such as docx are absent, because the label of their type is their short form.
const LONG_EXTENSION_LABELS = new Map([
  ['avif', 'AVIF'],
  ['heic', 'HEIC'],
  ['heif', 'HEIF'],
  ['html', 'HTML'],
  ['jpeg', 'JPG'],
  ['json', 'JSON'],
  ['markdown', 'MD'],
  ['tiff', 'TIF'],
  ['webp', 'WEBP'],
]);
// An extension is user text. Any three of these characters fit the badge.
const SHORT_EXTENSION_PATTERN = /^[a-z0-9]{1,3}$/;

/**
 * Returns undefined for a badge that shows an icon. `fileExtension` is null for a file without one,
 * and undefined in a response that release 1.1.0 cached.
 */
export function getBadgeLabel(documentType, fileExtension) {
  if (documentType === 'video') return undefined;
  if (SHORT_EXTENSION_PATTERN.test(fileExtension ?? '')) return fileExtension.toUpperCase();
  return LONG_EXTENSION_LABELS.get(fileExtension) ?? TYPE_LABELS[documentType];
}

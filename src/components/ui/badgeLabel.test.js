import { getBadgeLabel } from './badgeLabel';

it.each([
  ['image', 'png', 'PNG'],
  ['sheet', 'csv', 'CSV'],
  ['text', 'md', 'MD'],
  ['other', '7z', '7Z'],
  ['image', 'jpeg', 'JPG'],
  ['image', 'heic', 'HEIC'],
  ['word', 'docx', 'DOC'],
  ['sheet', 'xlsx', 'XLS'],
  ['slides', 'pptx', 'PPT'],
])('labels a file of type %s with the extension %s as %s', (type, extension, expectedLabel) => {
  expect(getBadgeLabel(type, extension)).toBe(expectedLabel);
});

it('uses the label of the type for a cached response without the extension', () => {
  expect(getBadgeLabel('image', undefined)).toBe('IMG');
});

it.each([null, '', 'wwww', 'a b', '文件', '😀', '\u202ea', 'constructor'])(
  'has no label for an unknown type with the extension %j',
  (extension) => {
    expect(getBadgeLabel('other', extension)).toBeUndefined();
  },
);

it('has no label for a video, which shows the play icon', () => {
  expect(getBadgeLabel('video', 'mp4')).toBeUndefined();
});

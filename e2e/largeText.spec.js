import { findReader } from './support/documents';
import { expect, findButton, findText, test } from './support/fixtures';
import { enlargeText, SMALL_PHONE } from './support/largeText';

const isClipped = (element) =>
  element.scrollWidth > element.clientWidth ||
  // Glyphs can overhang their line by a few pixels, unlike a hidden line.
  element.scrollHeight > 1.25 * element.clientHeight;

test('the changed-since banner is whole under a long title', async ({ owner, openApp }) => {
  const colleague = await owner.addMember('Liam Okafor');
  const document = await owner.createDocument('Framework agreement '.repeat(6).trim());
  await owner.grantRole(colleague, 'edit', document);
  await colleague.saveVersion(document, '<p>Net 45 days</p>');
  const page = await openApp(owner, `/documents/${document.id}`, SMALL_PHONE);
  await expect(findReader(page)).toContainText('Net 45 days');

  await enlargeText(page);

  await expect(findText(page, 'Changed since you last read')).toBeInViewport({ ratio: 1 });
  await expect(findButton(page, 'Compare')).toBeInViewport({ ratio: 1 });
});

test('a subfolder’s header shows a name of two long words whole', async ({ owner, openApp }) => {
  const folder = await owner.createFolder('Supplier agreements');
  const page = await openApp(owner, `/folders/${folder.id}`, SMALL_PHONE);
  const title = page.getByRole('heading', { name: folder.name });
  await title.waitFor();

  await enlargeText(page);

  expect(await title.evaluate(isClipped)).toBe(false);
});

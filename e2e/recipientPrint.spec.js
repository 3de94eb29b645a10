import { expect, test } from './support/fixtures';
import { runPython } from './support/server';
import { createShare, DESKTOP, openAsRecipient } from './support/shares';

/** For each page, whether anything is drawn in a region that short lines of text do not reach. */
function listMarkedPages(pdfPath) {
  const script = `import json, sys, pypdfium2
images = [page.render().to_pil().convert("L") for page in pypdfium2.PdfDocument(sys.argv[1])]
print(json.dumps([image.crop((250, 300, 500, 600)).getextrema()[0] < 250 for image in images]))`;
  return JSON.parse(runPython('-c', script, pdfPath));
}

test('every printed page of rich text has the watermark', async ({ owner, openApp }, testInfo) => {
  const document = await owner.createDocument('Price list', '<p>Item</p>'.repeat(80));
  const page = await openAsRecipient(openApp, (await createShare(owner, document)).url, DESKTOP);
  const path = testInfo.outputPath('printed.pdf');
  await page.pdf({ path, format: 'A4' });

  const markedPages = listMarkedPages(path);
  expect(markedPages.length).toBeGreaterThan(1);
  expect(markedPages).not.toContain(false);
});

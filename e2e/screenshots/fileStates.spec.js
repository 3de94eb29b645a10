import {
  buildEncryptedPdf,
  uploadPendingDocument,
  uploadProcessedDocument,
} from '../support/files';
import { expect, findButton, findText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';
import { buildPdf, recordVideo } from '../support/shares';

test('video', async ({ owner, openApp, page: blankPage }) => {
  const document = await owner.uploadDocument('Warehouse tour.webm', await recordVideo(blankPage));
  const page = await openApp(owner, `/documents/${document.id}`);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
  await captureScreen(page, 'file-video');

  const offlinePage = await openApp(owner, 'about:blank');
  // The request stays pending, so the phone saves no copy of the video.
  await offlinePage.route(/\/files\/[^/]+$/, () => {});
  await offlinePage.goto(`/documents/${document.id}`);
  await findText(offlinePage, document.title).waitFor();
  await offlinePage.context().setOffline(true);
  await findText(offlinePage, 'This video isn’t saved').waitFor();
  await captureScreen(offlinePage, 'file-video-offline');
});

test('files without a preview', async ({ owner, openApp }) => {
  const uploadDocument = (name, content) => uploadProcessedDocument(owner, name, content);
  const states = [
    ['encrypted', await uploadDocument('Salaries.pdf', buildEncryptedPdf()), 'Protected file'],
    ['damaged', await uploadDocument('Scan.pdf', '%PDF-1.7 truncated'), 'Damaged file'],
    ['unsupported', await uploadDocument('Floor plan.dwg', Buffer.from([0, 1])), 'No preview'],
    ['unplayable', await uploadDocument('Tour.mp4', Buffer.from([0, 1])), 'Can’t play this video'],
    ['processing', await uploadPendingDocument(owner, 'Minutes.txt'), 'Preparing the preview'],
  ];
  const page = await openApp(owner, 'about:blank');
  for (const [stateName, document, expectedText] of states) {
    await page.goto(`/documents/${document.id}`);
    await findText(page, expectedText, { exact: true }).waitFor();
    await captureScreen(page, `file-${stateName}`);
  }
});

test('a page image that fails to load', async ({ owner, openApp }) => {
  const document = await uploadProcessedDocument(owner, 'Terms.pdf', buildPdf(2));
  const page = await openApp(owner, 'about:blank');
  await page.route(/\/(first-view|pages\/1)\b/, (route) => route.abort());
  await page.goto(`/documents/${document.id}`);
  await findText(page, 'Couldn’t load page 1').waitFor();
  await captureScreen(page, 'file-page-failed');
});

test('a video that fails to load', async ({ owner, openApp, page: blankPage }) => {
  const document = await owner.uploadDocument('Warehouse tour.webm', await recordVideo(blankPage));
  const page = await openApp(owner, 'about:blank');
  await page.route(`**/files/${document.file.ref}`, (route) => route.abort());
  await page.goto(`/documents/${document.id}`);
  await findButton(page, 'Retry').waitFor();
  await captureScreen(page, 'file-video-failed');
});

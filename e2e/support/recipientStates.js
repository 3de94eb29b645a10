import { markFile, uploadPendingDocument, uploadProcessedDocument } from './files';
import { expect, findButton } from './fixtures';
import { getApiUrl, runPython } from './server';
import {
  buildPdf,
  confirmDocument,
  createShare,
  openAsRecipient,
  recordVideo,
  UNAVAILABLE_MESSAGE,
} from './shares';

const CONTRACT_HTML = `<h1>Framework contract</h1><h2>1. Scope</h2>
<p>This contract governs every transport order that Acme Trial places with the carrier during 2027.</p>
<h2>2. Rates</h2><p>Rates follow the <a href="https://example.com">price list</a> in force on the day of the order.</p>`;
const LONG_FILE_NAME =
  'Floor plan of the Rotterdam warehouse with loading docks, cold storage, fire exits and the planned east extension.dwg';
const CREATE_UNSUBSCRIBE_TOKEN = `import sys, uuid
from sheaf.services.activity.unsubscribe import create_unsubscribe_token
from sheaf.settings import Settings, load_settings
print(create_unsubscribe_token(load_settings(Settings), uuid.UUID(sys.argv[1])))`;

const expectText = (page, text) => expect(page.getByText(text)).toBeVisible();
const createContract = (owner) => owner.createDocument('Framework contract', CONTRACT_HTML);

async function openDocument({ owner, openApp }, document, shareFields) {
  return openAsRecipient(openApp, (await createShare(owner, document, shareFields)).url);
}

async function visitAdmission({ owner, openApp, onState }) {
  const share = await createShare(owner, await createContract(owner));
  const page = await openApp(null, share.url);
  await onState(page, 'opening');

  await page.context().clearCookies();
  await findButton(page, 'Open document').click();
  await expectText(page, 'Allow cookies');
  await onState(page, 'cookie-needed');

  await openAsRecipient(openApp, share.url);
  await page.getByRole('link', { name: 'Try again' }).click();
  await findButton(page, 'Open document').click();
  await expectText(page, 'reached its limit');
  await onState(page, 'refused');

  await owner.post(`/shares/${share.id}/revoke`);
  await findButton(page, 'Try again').click();
  await expectText(page, UNAVAILABLE_MESSAGE);
  await onState(page, 'unavailable');
}

async function visitConfirmation({ owner, openApp, onState }) {
  const document = await createContract(owner);
  const page = await openDocument({ owner, openApp }, document);
  await onState(page, 'text');

  await page.context().setOffline(true);
  await findButton(page, 'Mark as read').click();
  await expectText(page, 'That wasn’t saved.');
  await onState(page, 'mark-failed');
  await page.context().setOffline(false);

  await findButton(page, 'Confirm').click();
  await onState(page, 'confirm');
  await findButton(page, 'Cancel').click();
  await confirmDocument(page);
  await onState(page, 'confirmed');

  await owner.saveVersion(document, `${CONTRACT_HTML}<p>Fuel is included.</p>`);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expectText(page, 'Show the new version');
  await onState(page, 'updated');
}

async function visitPageImages({ owner, openApp, onState }) {
  const document = await uploadProcessedDocument(owner, 'Terms.pdf', buildPdf(2));
  const page = await openDocument({ owner, openApp }, document);
  await expect(page.getByAltText('Page 1 of 2')).toHaveJSProperty('complete', true);
  await onState(page, 'pages');

  await page.route(/\/pages\/1$/, (route) => route.abort());
  await page.reload();
  await expect(findButton(page, /Try again/)).toBeVisible();
  await onState(page, 'page-failed');
}

async function visitVideos({ owner, openApp, onState }) {
  const recording = await recordVideo(await openApp(null, 'about:blank'));
  const document = await owner.uploadDocument('Warehouse tour.webm', recording);
  const page = await openDocument({ owner, openApp }, document);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
  await onState(page, 'video');

  await page.route(/\/video$/, (route) => route.abort());
  await page.reload();
  await expectText(page, 'can’t play the video');
  await onState(page, 'video-failed');
}

async function visitOtherFiles({ owner, openApp, onState }) {
  const notes = await uploadProcessedDocument(owner, 'Notes.txt', 'Deliver within 10 days.');
  const plan = await uploadProcessedDocument(owner, LONG_FILE_NAME, Buffer.from([0, 1]));
  const states = [
    ['plain-text', notes, 'Deliver within'],
    ['processing', await uploadPendingDocument(owner, 'Minutes.txt'), 'Preparing the document'],
    ['no-preview', plan, 'in another format'],
    ['download', plan, 'You can download it', { allowDownload: true }],
  ];
  for (const [stateName, document, expectedText, shareFields] of states) {
    const page = await openDocument({ owner, openApp }, document, shareFields);
    await expectText(page, expectedText);
    await onState(page, stateName);
  }
}

async function visitTruncatedText({ owner, openApp, onState }) {
  // Trailing spaces do not wrap, so the article also scrolls sideways.
  const text = 'Deliver within 10 days.'.padEnd(500);
  const document = await uploadProcessedDocument(owner, 'Deliveries.txt', text);
  markFile(document, 'truncated');
  const page = await openDocument({ owner, openApp }, document);
  await expectText(page, 'This file is very long');
  await onState(page, 'text-truncated');
}

async function visitSenderPreview({ owner, openApp, onState }) {
  const share = await createShare(owner, await createContract(owner));
  const page = await openApp(null, (await owner.get(`/shares/${share.id}/preview`)).url);
  await expect(findButton(page, 'Confirm')).toBeDisabled();
  await onState(page, 'sender-preview');
}

async function visitFixedAddress({ owner, openApp, onState }) {
  const document = await createContract(owner);
  await onState(await openApp(null, document.address), 'fixed-address');
}

async function visitUnsubscription({ owner, openApp, onState }) {
  const token = runPython('-c', CREATE_UNSUBSCRIBE_TOKEN, owner.id).trim();
  const page = await openApp(null, `${getApiUrl()}/unsubscribe/${token}`);
  await onState(page, 'unsubscribe');
  await findButton(page, 'Unsubscribe').click();
  await expectText(page, 'You’re unsubscribed');
  await onState(page, 'unsubscribed');
  await page.goto(`${getApiUrl()}/unsubscribe/invalid`);
  await onState(page, 'unsubscribe-invalid');
}

/**
 * The states of the pages that the server renders, by topic. Each function takes the `owner` and
 * `openApp` fixtures, and awaits `onState(page, stateName)` in each state that it reaches.
 */
export const RECIPIENT_FLOWS = {
  admission: visitAdmission,
  confirmation: visitConfirmation,
  'page images': visitPageImages,
  videos: visitVideos,
  'other files': visitOtherFiles,
  'truncated text': visitTruncatedText,
  'sender preview': visitSenderPreview,
  'fixed address': visitFixedAddress,
  unsubscription: visitUnsubscription,
};

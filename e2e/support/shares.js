import { addDays } from 'date-fns';

import { expect, findButton } from './fixtures';
import { runPython } from './server';

export const UNAVAILABLE_MESSAGE = 'This link is no longer available.';
export const DESKTOP = { viewport: { width: 1280, height: 860 }, hasTouch: false };

export function createShare(sender, document, fields) {
  return sender.post('/shares', {
    documentId: document.id,
    recipientLabel: 'Harbor Logistics',
    maxOpeners: 1,
    expiresAt: addDays(new Date(), 7),
    requireConfirm: true,
    ...fields,
  });
}

export const expireShare = (share) => runPython('-m', 'dev.expire_share', share.id);

/** Follows the link on a device of its own, and taps "Open document". */
export async function openAsRecipient(openApp, url, contextOptions) {
  const page = await openApp(null, url, contextOptions);
  await findButton(page, 'Open document').click();
  await expect(findButton(page, 'Open document')).toHaveCount(0);
  await page.waitForLoadState();
  return page;
}

export async function confirmDocument(page, name = '') {
  await findButton(page, 'Confirm').click();
  await page.getByLabel('Your name (optional)').fill(name);
  await findButton(page, /Confirm version/).click();
  await expect(findButton(page, 'Confirmed')).toBeVisible();
}

export function buildPdf(pageCount) {
  const script = `import sys; from tests.support.sample_files import build_pdf
print(build_pdf(*["Terms"] * int(sys.argv[1])).hex())`;
  return Buffer.from(runPython('-c', script, String(pageCount)).trim(), 'hex');
}

/** Records half a second of WebM in the browser. */
export async function recordVideo(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
    const context = Object.assign(canvas.getContext('2d'), { fillStyle: 'teal' });
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recording = new Promise((resolve) => (recorder.ondataavailable = resolve));
    recorder.start();
    for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    recorder.stop();
    return [...new Uint8Array(await (await recording).data.arrayBuffer())];
  });
  return Buffer.from(bytes);
}

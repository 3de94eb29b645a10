import { expect, findButton, test } from './support/fixtures';
import { buildPdf, findPageImage } from './support/search';

async function openPdf(owner, openApp, pageCount) {
  const pdf = buildPdf(...Array.from({ length: pageCount }, () => 'General conditions'));
  const document = await owner.uploadDocument('conditions.pdf', pdf);
  const page = await openApp(owner, `/documents/${document.id}`);
  await expect(findPageImage(page, 1)).toBeVisible();
  return page;
}

const getPageWidth = async (page) => (await findPageImage(page, 1).boundingBox()).width;

/** Runs in the browser, and returns the bytes of a one-second WebM video. */
async function recordVideo() {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
  const recording = new Promise((resolve) => (recorder.ondataavailable = resolve));
  recorder.start();
  for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
    context.fillRect(frameIndex * 20, 50, 20, 20);
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
  recorder.stop();
  return [...new Uint8Array(await (await recording).data.arrayBuffer())];
}

test('pages load as they scroll into view', async ({ owner, openApp }) => {
  const page = await openPdf(owner, openApp, 30);
  await expect(findPageImage(page, 30)).toHaveCount(0);

  await findPageImage(page, 1).hover();
  await page.mouse.wheel(0, 20_000);

  await expect(findPageImage(page, 30)).toBeInViewport();
});

test('a pinch zooms the page', async ({ owner, openApp }) => {
  const page = await openPdf(owner, openApp, 1);
  const initialWidth = await getPageWidth(page);
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, distance) => {
    const touchPoints = [-1, 1].map((sign, id) => ({ id, x: 196 + sign * distance, y: 400 }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  };

  await dispatchTouch('touchStart', 30);
  for (let distance = 35; distance <= 130; distance += 5)
    await dispatchTouch('touchMove', distance);
  await dispatchTouch('touchEnd', 130);

  await expect(findButton(page, 'Zoom out')).toBeVisible();
  expect(await getPageWidth(page)).toBeGreaterThan(2 * initialWidth);
});

test('a double tap zooms the page', async ({ owner, openApp }) => {
  const page = await openPdf(owner, openApp, 1);
  const initialWidth = await getPageWidth(page);

  await findPageImage(page, 1).dblclick();

  await expect.poll(() => getPageWidth(page)).toBeCloseTo(2.5 * initialWidth, 0);
});

test('an uploaded video loads in the player', async ({ owner, openApp }) => {
  const page = await openApp(owner);
  const video = Buffer.from(await page.evaluate(recordVideo));
  const document = await owner.uploadDocument('tour.webm', video);

  await page.goto(`/documents/${document.id}`);

  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 300);
});

test('a video that failed to load plays after Retry', async ({ owner, openApp }) => {
  const page = await openApp(owner);
  const video = Buffer.from(await page.evaluate(recordVideo));
  const document = await owner.uploadDocument('tour.webm', video);
  const fileUrl = `**/files/${document.file.ref}`;
  await page.route(fileUrl, (route) => route.abort());
  await page.goto(`/documents/${document.id}`);
  await expect(findButton(page, 'Retry')).toBeVisible();
  await page.unroute(fileUrl);

  await findButton(page, 'Retry').click();

  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 300);
});

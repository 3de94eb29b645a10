import { expect } from './fixtures';

const SWIPE_STEP_COUNT = 6;

export function followItem(user, item) {
  const targetType = item.slug ? 'document' : 'folder';
  return user.post('/follow-rules', { targetType, targetId: item.id });
}

export function remindAfter(user, delayMs, fields) {
  return user.post('/reminders', { dueAt: new Date(Date.now() + delayMs), ...fields });
}

/** Opens the app, and returns its page once the server has accepted a WebSocket. */
export async function openLiveApp(openApp, user, { href = '/', notificationOptions } = {}) {
  const page = await openApp(user, 'about:blank');
  await page.addInitScript((options) => {
    globalThis.sheafNotificationOptions = options;
  }, notificationOptions);
  let readyCount = 0;
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      if (JSON.parse(payload).type === 'ready') readyCount += 1;
    }),
  );
  await page.goto(href);
  const { memberships } = await user.get('/me');
  await expect.poll(() => readyCount).toBeGreaterThanOrEqual(memberships.length);
  return page;
}

/** The state of the phone's fake notification center. */
export function readNotifications(page) {
  return page.evaluate(async () => {
    const { alerts, badgeCount, promptCount, listPresented, listScheduled } =
      globalThis.sheafNotifications;
    const [presented, scheduled] = [await listPresented(), await listScheduled()];
    return { alerts, badgeCount, promptCount, presented, scheduled };
  });
}

export async function waitForNotification(page) {
  await expect.poll(async () => (await readNotifications(page)).presented).toHaveLength(1);
}

export async function tapFirstNotification(page) {
  await waitForNotification(page);
  const [{ identifier }] = (await readNotifications(page)).presented;
  await page.evaluate((id) => globalThis.sheafNotifications.tapNotification(id), identifier);
}

/** Drags a finger across `row` by `distance` points, and returns the function that lifts it. */
export async function startSwipe(page, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = (fraction) => ({ x: x + width / 2 + distance * fraction, y: y + height / 2 });
  await sendTouch('touchStart', [getPoint(0)]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    await sendTouch('touchMove', [getPoint(step / SWIPE_STEP_COUNT)]);
  }
  return () => sendTouch('touchEnd', []);
}

export async function swipeRow(page, row, distance) {
  const finishSwipe = await startSwipe(page, row, distance);
  await finishSwipe();
}

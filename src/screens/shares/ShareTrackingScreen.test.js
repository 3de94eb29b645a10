import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';

import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { buildShare } from '../../test/shareFixtures';
import { ShareTrackingScreen } from './ShareTrackingScreen';

const NOW = new Date().toISOString();
const OPENER = {
  id: 'opener',
  deviceLabel: 'Safari on iPhone',
  recipientName: 'Ana Ruiz',
  visitCount: 2,
  lastVisitAt: NOW,
  furthestPage: 4,
  pageCount: 12,
  readVersion: 2,
  confirmedVersion: 2,
};

function renderTracking(fields) {
  const share = buildShare(fields);
  mockRequest('GET /shares/share', share);
  mockRequest('PATCH /shares/share', share);
  renderScreen(<ShareTrackingScreen />, { id: 'share' });
  return share;
}

const buildEvent = (id, type) => ({ id, type, deviceLabel: 'Edge', versionNumber: 3, at: NOW });

it('shows the visits and furthest page of each device', async () => {
  renderTracking({ openers: [OPENER] });
  expect(await screen.findByText(/2 visits.*Reached page 4 of 12/)).toBeOnTheScreen();
});

it('says when a confirmation is of an older version', async () => {
  renderTracking({ openers: [OPENER] });
  expect(await screen.findByText('Confirmed v2, now at v3')).toBeOnTheScreen();
});

it('loads older events at the end of the list', async () => {
  const events = [buildEvent(2, 'confirm'), buildEvent(1, 'open')];
  mockRequest('GET /shares/share/history', { items: events, nextCursor: null });
  renderTracking({ events: events.slice(0, 1), nextEventsCursor: 'cursor' });
  expect(await screen.findByText('Opened v3')).toBeOnTheScreen();
});

it('raises the limit from the notice of refusals', async () => {
  renderTracking({ status: 'exhausted', openerCount: 2, refusalCount: 1 });
  await pressButton('Raise limit');
  await pressButton('Save');
  await screen.findByText('Limit raised');
  expect(findRequests('PATCH /shares/share')[0].body).toEqual({ maxOpeners: 3 });
});

it('extends a live share from its current expiry', async () => {
  const share = renderTracking();
  await pressButton('More actions');
  await pressButton('Extend the share');
  await pressButton('1 day');
  await pressButton('Save');
  await screen.findByText('Share extended');
  const expiresAt = addHours(share.expiresAt, 24).toISOString();
  expect(findRequests('PATCH /shares/share')[0].body).toEqual({ expiresAt });
});

it('keeps the sheet open with the reason when a change is refused', async () => {
  renderTracking({ status: 'expired', expiresAt: NOW });
  mockRefusal('PATCH /shares/share', 409, 'share_revoked', 'This share was revoked.');
  await pressButton('Extend');
  await pressButton('Save');
  expect(await screen.findByText('This share was revoked.')).toBeOnTheScreen();
});

it('revokes only after a confirmation', async () => {
  mockRequest('POST /shares/share/revoke', {});
  renderTracking();
  await pressButton('Revoke');
  await screen.findByText('Revoke this share?');
  expect(findRequests('POST /shares/share/revoke')).toHaveLength(0);
  await pressButton('Revoke share');
  expect(await screen.findByText('Share revoked')).toBeOnTheScreen();
});

it('offers a new share in place of a revoked one', async () => {
  renderTracking({ status: 'revoked', revokedAt: NOW });
  await screen.findByRole('button', { name: 'Create a new share' });
  expect(screen.queryByRole('button', { name: 'Copy link' })).toBeNull();
});

it('sets a reminder on the share', async () => {
  mockRequest('POST /reminders', ({ body }) => body);
  renderTracking();
  await pressButton('Remind me');
  await pressButton('Set reminder');
  expect(findRequests('POST /reminders')[0].body).toMatchObject({
    targetType: 'share',
    targetId: 'share',
  });
});

it('marks the Home items about the share as read', async () => {
  mockRequest('POST /activity/read', { readCount: 0 });
  renderTracking();
  await screen.findByRole('button', { name: 'Revoke' });
  expect(findRequests('POST /activity/read').map(({ body }) => body)).toEqual([
    { targetType: 'share', targetId: 'share' },
  ]);
});

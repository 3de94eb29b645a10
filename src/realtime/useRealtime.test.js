import { useResources } from '../stores/resources';
import { useSession } from '../stores/session';
import { FakeWebSocket } from '../test/FakeWebSocket';
import { mockRefusal } from '../test/mockServer';
import { ACCOUNT, MEMBERSHIP } from '../test/resetApp';
import { startRealtime } from './useRealtime';

const OTHER_MEMBERSHIP = { ...MEMBERSHIP, memberId: 'maya-partner', companyId: 'northwind' };
const CHANGE_FRAME = { type: 'change', topic: 'document', id: 'travel' };

let initialRevision;
let stopRealtime;
const countInvalidations = () => useResources.getState().revision - initialRevision;

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.install();
  useSession.setState({ account: { ...ACCOUNT, memberships: [MEMBERSHIP, OTHER_MEMBERSHIP] } });
  initialRevision = useResources.getState().revision;
  stopRealtime = startRealtime();
});

afterEach(() => {
  stopRealtime();
  jest.useRealTimers();
});

it('connects once for each company', () => {
  FakeWebSocket.sockets.forEach((socket) => socket.acceptHandshake());
  expect(FakeWebSocket.sockets.map(({ url, sentFrames }) => [url, sentFrames[0]])).toEqual([
    ['wss://docs.example.com/ws', { token: 'token', companyId: 'acme' }],
    ['wss://docs.example.com/ws', { token: 'token', companyId: 'northwind' }],
  ]);
});

it('invalidates the cache when a socket is ready', () => {
  FakeWebSocket.sockets[0].acceptHandshake();
  expect(countInvalidations()).toBe(1);
});

it('coalesces a burst into one invalidation at each end', () => {
  for (let index = 0; index < 50; index++) FakeWebSocket.sockets[0].receiveFrame(CHANGE_FRAME);
  jest.advanceTimersByTime(5000);
  expect(countInvalidations()).toBe(2);
});

it('does not invalidate the cache for a heartbeat', () => {
  FakeWebSocket.sockets[0].receiveFrame({ type: 'heartbeat' });
  expect(countInvalidations()).toBe(0);
});

it('does not invalidate the cache for another company', () => {
  FakeWebSocket.sockets[1].receiveFrame(CHANGE_FRAME);
  expect(countInvalidations()).toBe(0);
});

it('signs out when the server ends the session', async () => {
  mockRefusal('GET /me', 401, 'session_expired');
  FakeWebSocket.sockets[0].receiveClose(4401);
  await jest.advanceTimersByTimeAsync(100);
  expect(useSession.getState().token).toBeNull();
});

it('starts nothing once the session has ended', () => {
  useSession.setState(useSession.getInitialState());
  expect(startRealtime()).toBeUndefined();
});

import { FakeWebSocket } from '../test/FakeWebSocket';
import { getReconnectDelay, openConnection } from './connection';

const onRefusal = jest.fn();
const getSocket = () => FakeWebSocket.sockets.at(-1);
let connection;

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.install();
  const handshake = { token: 'token' };
  connection = openConnection({ url: 'wss://example.com/ws', handshake, onFrame() {}, onRefusal });
});

afterEach(() => {
  connection.closeConnection();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('sends the handshake as its first frame', () => {
  getSocket().acceptHandshake();
  expect(getSocket().sentFrames).toEqual([{ token: 'token' }]);
});

it.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [3, 0, 4000],
  [50, 0, 15_000],
  [50, 1, 30_000],
])('after %i failures with jitter %i waits %i ms', (failureCount, jitter, expectedDelay) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  expect(getReconnectDelay(failureCount)).toBe(expectedDelay);
});

it('returns to the shortest delay after a successful handshake', () => {
  for (let attempt = 0; attempt < 5; attempt++) {
    getSocket().receiveClose();
    jest.advanceTimersToNextTimer();
  }
  getSocket().acceptHandshake();
  getSocket().receiveClose();
  jest.advanceTimersByTime(2000);
  expect(FakeWebSocket.sockets).toHaveLength(7);
});

it.each([4401, 4403])('reports close code %i and does not reconnect', (code) => {
  getSocket().receiveClose(code);
  jest.advanceTimersByTime(120_000);
  connection.checkConnection();
  expect(onRefusal).toHaveBeenCalledTimes(1);
  expect(FakeWebSocket.sockets).toHaveLength(1);
});

it('replaces a socket that misses its heartbeats', () => {
  getSocket().acceptHandshake();
  jest.advanceTimersByTime(62_000);
  expect(FakeWebSocket.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('keeps a socket that receives heartbeats', () => {
  getSocket().acceptHandshake();
  for (let index = 0; index < 10; index++) {
    jest.advanceTimersByTime(25_000);
    getSocket().receiveFrame({ type: 'heartbeat' });
  }
  expect(FakeWebSocket.sockets).toHaveLength(1);
});

it('replaces a socket that does not answer a ping', () => {
  getSocket().acceptHandshake();
  connection.checkConnection();
  jest.advanceTimersByTime(7000);
  expect(FakeWebSocket.sockets).toHaveLength(2);
});

it('skips the reconnect delay when it is checked', () => {
  getSocket().receiveClose();
  connection.checkConnection();
  expect(FakeWebSocket.sockets).toHaveLength(2);
});

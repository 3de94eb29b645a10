import { dispatchFrame } from '../realtime/frames';
import { mockRequest } from '../test/mockServer';
import { cacheDocument, findTitles } from '../test/offlineFixtures';
import { MEMBERSHIP } from '../test/resetApp';
import { startOfflineSync } from './useOfflineSync';

let stopOfflineSync;

const mockOpenItems = (items) => mockRequest('POST /cache-checks', { items, fileRefs: [] });

beforeEach(async () => {
  await cacheDocument('Merger', '', { isFollowed: false });
  jest.useFakeTimers();
});

afterEach(() => {
  stopOfflineSync();
  jest.useRealTimers();
});

it('evicts a revoked document when an access change is announced', async () => {
  mockOpenItems([{ id: 'Merger', title: 'Merger' }]);
  stopOfflineSync = startOfflineSync();
  await jest.advanceTimersByTimeAsync(5000);
  expect(await findTitles('merger')).toEqual(['Merger']);

  mockOpenItems([]);
  dispatchFrame({ type: 'change', topic: 'access' }, MEMBERSHIP);
  await jest.advanceTimersByTimeAsync(100);

  expect(await findTitles('merger')).toEqual([]);
});

it('repeats an access check that got no answer', async () => {
  stopOfflineSync = startOfflineSync();
  await jest.advanceTimersByTimeAsync(5000);

  mockOpenItems([]);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await findTitles('merger')).toEqual([]);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useConnection } from '../../stores/connection';
import { createRefusal, findRequests, mockRequest } from '../../test/mockServer';
import { cacheDocument, createDocumentDetail } from '../../test/offlineFixtures';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { SearchScreen } from './SearchScreen';

const SAVED_SEARCH = { id: 'saved', query: 'notice', filters: { type: ['pdf'] }, newMatchCount: 2 };

function createHit(title, fields) {
  return {
    ...createDocumentDetail(title),
    type: 'document',
    group: 'other',
    titleSegments: [{ text: title, isMatch: false }],
    snippetSegments: [],
    match: { source: 'title' },
    ...fields,
  };
}

const createResults = (items, fields) => ({
  items,
  totalCount: items.length,
  filtersToDrop: [],
  ...fields,
});

const typeQuery = (query) => fireEvent.changeText(screen.getByLabelText('Search'), query);
const getLastParams = () => findRequests('GET /search').at(-1)?.params;

beforeEach(() => {
  mockRequest('GET /saved-searches', { items: [SAVED_SEARCH] });
  mockRequest('GET /recently-viewed', { items: [] });
  mockRequest('GET /search', createResults([createHit('Lease')]));
});

it('keeps the previous results until the next ones arrive', async () => {
  renderScreen(<SearchScreen />);
  typeQuery('lea');
  await screen.findByText('Lease');
  mockRequest('GET /search', () => new Promise(() => {}));
  typeQuery('leaf');
  await waitFor(() => expect(getLastParams().q).toBe('leaf'));
  expect(screen.getByText('Lease')).toBeOnTheScreen();
});

it('ignores a late answer to an earlier query', async () => {
  const resolvers = {};
  mockRequest(
    'GET /search',
    ({ params }) => new Promise((resolve) => (resolvers[params.q] = resolve)),
  );
  renderScreen(<SearchScreen />);
  for (const query of ['old', 'new']) {
    typeQuery(query);
    await waitFor(() => expect(resolvers[query]).toBeDefined());
  }
  resolvers.new(createResults([createHit('Current')]));
  resolvers.old(createResults([createHit('Stale')]));
  await screen.findByText('Current');
  expect(screen.queryByText('Stale')).toBeNull();
});

it('opens a hit at its page, with the words as the document spells them', async () => {
  const snippetSegments = [{ text: 'payments', isMatch: true }];
  const hit = createHit('Lease', { snippetSegments, match: { source: 'text', pageNumber: 7 } });
  mockRequest('GET /search', createResults([hit]));
  renderScreen(<SearchScreen />);
  typeQuery('paymnt');
  fireEvent.press(await screen.findByText('Lease'));
  expect(router.push).toHaveBeenCalledWith('/documents/Lease?query=payments&page=7');
});

it('shows the item menu on a long press', async () => {
  mockRequest('GET /search', createResults([createHit('Lease', { allowedActions: ['rename'] })]));
  renderScreen(<SearchScreen />);
  typeQuery('lease');
  fireEvent(await screen.findByText('Lease'), 'longPress');
  expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

it('combines filters without a query', async () => {
  renderScreen(<SearchScreen />);
  fireEvent(screen.getByLabelText('Search'), 'focus');
  await pressButton('Mine');
  await pressButton('Date');
  await pressButton('Last 7 days');
  await waitFor(() =>
    expect(getLastParams()).toMatchObject({ q: '', filters: 'mine', updatedWithinDays: 7 }),
  );
});

it('sorts by date', async () => {
  renderScreen(<SearchScreen />);
  typeQuery('lease');
  await pressButton('Sort and save');
  await pressButton('Newest first');
  await waitFor(() => expect(getLastParams().sort).toBe('date'));
});

it('saves the corrected query', async () => {
  mockRequest('GET /search', createResults([createHit('Lease')], { correctedQuery: 'lease' }));
  mockRequest('POST /saved-searches', SAVED_SEARCH);
  renderScreen(<SearchScreen />);
  typeQuery('laese');
  await pressButton('Sort and save');
  await pressButton('Save search');
  await screen.findByText('Search saved');
  expect(findRequests('POST /saved-searches')[0].body.query).toBe('lease');
});

it('runs the saved search that the route names', async () => {
  renderScreen(<SearchScreen />, { savedSearchId: 'saved' });
  await waitFor(() => expect(getLastParams()).toMatchObject({ q: 'notice', type: 'pdf' }));
});

it('lists a submitted query under recent searches', async () => {
  renderScreen(<SearchScreen />);
  typeQuery('per diem');
  fireEvent(screen.getByLabelText('Search'), 'submitEditing');
  typeQuery('');
  expect(await screen.findByRole('button', { name: 'per diem' })).toBeOnTheScreen();
});

it('searches the phone when the server is unreachable', async () => {
  await cacheDocument('Travel policy', 'per diem');
  mockRequest('GET /search', () => Promise.reject(new Error('Network Error')));
  renderScreen(<SearchScreen />);
  typeQuery('diem');
  expect(await screen.findByText('Travel policy')).toBeOnTheScreen();
});

it('offers the date order while offline', async () => {
  await cacheDocument('Lease');
  useConnection.setState({ isOnline: false });
  renderScreen(<SearchScreen />);
  typeQuery('lease');
  await pressButton('Sort and save');
  await pressButton('Newest first');
  expect(await screen.findByText('1 result, newest first')).toBeOnTheScreen();
});

describe('filter pickers', () => {
  const LEGAL = { id: 'legal', type: 'folder', title: 'Legal' };

  function renderFilters() {
    const listing = { path: [], allowedActions: [], items: [] };
    const root = { ...listing, id: 'root', name: 'Documents', isRoot: true, items: [LEGAL] };
    mockRequest('GET /folders/root', root);
    mockRequest('GET /folders/legal', { ...listing, id: 'legal', name: 'Legal' });
    mockRequest('GET /members', { items: [{ id: 'liam', displayName: 'Liam Okafor' }] });
    renderScreen(<SearchScreen />);
    typeQuery('lease');
  }

  it('searches in the chosen folder', async () => {
    renderFilters();
    await pressButton('Folder');
    await pressButton('Legal');
    await screen.findByText('No subfolders');
    await pressButton('Search here');
    await waitFor(() => expect(getLastParams()).toMatchObject({ q: 'lease', folderId: 'legal' }));
  });

  it('removes the folder filter with a tap on its chip', async () => {
    renderScreen(<SearchScreen />, { folderId: 'legal', folderName: 'Legal' });
    typeQuery('lease');
    await pressButton('Remove filter: In Legal');
    await waitFor(() => expect(getLastParams()).toMatchObject({ q: 'lease', folderId: undefined }));
  });

  it('asks for a folder while the picker is at the top level', async () => {
    renderFilters();
    await pressButton('Folder');
    await screen.findByRole('button', { name: 'Legal' });
    expect(screen.getByRole('button', { name: 'Search here' })).toBeDisabled();
  });

  it('searches by the chosen author', async () => {
    renderFilters();
    await pressButton('Author');
    await pressButton('Liam Okafor');
    await screen.findByRole('button', { name: 'Remove filter: By Liam Okafor' });
    await waitFor(() => expect(getLastParams().authorId).toBe('liam'));
  });

  it('offers former members as authors', async () => {
    renderFilters();
    const noah = { id: 'noah', displayName: 'Noah Weber', status: 'removed' };
    mockRequest('GET /members', ({ params }) => ({
      items: params.scope === 'authors' ? [noah] : [],
    }));
    await pressButton('Author');
    expect(await screen.findByText('Former member')).toBeOnTheScreen();
  });

  it('combines the chosen approval statuses', async () => {
    renderFilters();
    await pressButton('Approval');
    await pressButton('Changes requested');
    await pressButton('Approved');
    await waitFor(() => expect(getLastParams().approvalStatus).toBe('approved,changes_requested'));
  });

  it('resets the approval statuses', async () => {
    renderFilters();
    await pressButton('Approval');
    await pressButton('Approved');
    await waitFor(() => expect(getLastParams().approvalStatus).toBe('approved'));
    await pressButton('Reset');
    await waitFor(() => expect(getLastParams().approvalStatus).toBeUndefined());
  });
});

describe('an expired cursor', () => {
  /** Two pages. The cursor of the first response has expired, and the later ones are valid. */
  function mockExpiredCursor() {
    let responseCount = 0;
    mockRequest('GET /search', ({ params: { cursor } }) => {
      if (cursor === 'expired') throw createRefusal(410, 'cursor_expired', 'Out of date.');
      if (cursor) return createResults([createHit('Sublease')]);
      const nextCursor = responseCount++ === 0 ? 'expired' : 'valid';
      return createResults([createHit('Lease')], { nextCursor });
    });
  }

  it('loads the next page with a new cursor', async () => {
    mockExpiredCursor();
    renderScreen(<SearchScreen />);
    typeQuery('lease');
    await screen.findByText('Sublease');
    expect(screen.getAllByText('Lease')).toHaveLength(1);
    expect(screen.queryByText('Out of date.')).toBeNull();
  });
});

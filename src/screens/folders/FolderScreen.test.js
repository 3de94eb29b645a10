import { act, fireEvent, screen } from '@testing-library/react-native';

import { adapters } from '../../adapters/registry';
import { useConnection } from '../../stores/connection';
import { useUploads } from '../../stores/uploads';
import { findRequests, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { FolderScreen } from './FolderScreen';

const PRICE_LIST = {
  type: 'document',
  id: 'prices',
  title: 'Price list',
  documentType: 'sheet',
  role: 'edit',
  allowedActions: ['follow', 'rename', 'delete'],
  currentVersion: 7,
  lastViewedVersion: 5,
  updatedAt: '2027-01-07T09:00:00Z',
};

function renderFolder(fields) {
  mockRequest('GET /folders/root', {
    id: 'root',
    name: 'Documents',
    isRoot: true,
    path: [],
    role: 'manage',
    allowedActions: ['upload', 'create_folder'],
    items: [PRICE_LIST],
    ...fields,
  });
  renderScreen(<FolderScreen />);
}

async function uploadFile(file) {
  adapters.filePicker.pickFiles.mockResolvedValue([{ uri: 'file:/picked', ...file }]);
  await pressButton('Add');
  await pressButton('Upload file');
}

beforeEach(() => useUploads.setState({ uploads: [] }));

it('marks a document that changed since it was read', async () => {
  renderFolder();
  expect(await screen.findByText(/v5 → v7/)).toBeOnTheScreen();
});

it('offers only the allowed actions on a long press', async () => {
  renderFolder();
  fireEvent(await screen.findByText('Price list'), 'longPress');
  expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Move' })).toBeNull();
});

it('restores a deleted item on Undo', async () => {
  mockRequest('DELETE /documents/prices', null);
  mockRequest('POST /documents/prices/restore', null);
  renderFolder();
  await pressButton('More for Price list');
  await pressButton('Delete');
  await pressButton('Undo');
  expect(await screen.findByText('Restored “Price list”')).toBeOnTheScreen();
});

it('tells a member without grants whom to ask', async () => {
  const accessContact = { displayName: 'Liam Okafor' };
  renderFolder({ role: null, allowedActions: [], items: [], accessContact });
  expect(await screen.findByText('Ask Liam Okafor for access to a folder.')).toBeOnTheScreen();
});

it('says why adding is blocked while offline', async () => {
  renderFolder();
  await screen.findByText('Price list');
  act(() => useConnection.setState({ isOnline: false }));
  await pressButton('Add');
  expect(screen.getByText("You're offline; changes can't be saved")).toBeOnTheScreen();
});

it('refuses a file over 50 MB without sending it', async () => {
  renderFolder();
  await uploadFile({ name: 'video.mp4', size: 52_428_801 });
  expect(await screen.findByText('File too large (50 MB max)')).toBeOnTheScreen();
  expect(findRequests('POST /files')).toEqual([]);
});

it('retries a failed upload with the same document id', async () => {
  mockRequest('POST /files', { ref: 'ref' });
  renderFolder();
  await uploadFile({ name: 'lease.pdf', size: 100 });
  await pressButton('Retry lease.pdf');
  const [firstRequest, secondRequest] = findRequests('POST /documents');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('creates no document for a cancelled upload', async () => {
  let finishUpload;
  mockRequest('POST /files', () => new Promise((resolve) => (finishUpload = resolve)));
  renderFolder();
  await uploadFile({ name: 'lease.pdf', size: 100 });
  await pressButton('Cancel lease.pdf');
  await act(async () => finishUpload({ ref: 'ref' }));
  expect(findRequests('POST /documents')).toEqual([]);
});

it('hides the snackbar when a sheet opens', async () => {
  mockRequest('DELETE /documents/prices', null);
  renderFolder();
  await pressButton('More for Price list');
  await pressButton('Delete');
  await screen.findByText(/to the trash/);
  await pressButton('Add');
  expect(screen.queryByText(/to the trash/)).toBeNull();
});

it('offers no selection where nothing can be moved or deleted', async () => {
  renderFolder({ items: [{ ...PRICE_LIST, allowedActions: ['follow'] }] });
  await pressButton('Folder options');
  await screen.findByRole('button', { name: 'Trash' });
  expect(screen.queryByRole('button', { name: 'Select items' })).toBeNull();
});

it('offers no document to link in an empty folder', async () => {
  renderFolder({ allowedActions: ['upload', 'link'], items: [] });
  await pressButton('Add');
  await screen.findByRole('button', { name: 'Upload file' });
  expect(screen.queryByRole('button', { name: 'Link document' })).toBeNull();
});

const findIcon = (name) => screen.UNSAFE_queryByProps({ name });

it('marks a followed document in a folder that is not followed', async () => {
  renderFolder({ isFollowing: false, items: [{ ...PRICE_LIST, isFollowing: true }] });
  await screen.findByText('Price list');
  expect(findIcon('bell-outline')).not.toBeNull();
});

it('leaves the documents of a followed folder unmarked', async () => {
  renderFolder({ isFollowing: true, items: [{ ...PRICE_LIST, isFollowing: true }] });
  await screen.findByText('Price list');
  expect(findIcon('bell-outline')).toBeNull();
});

it('marks a muted document in a followed folder', async () => {
  renderFolder({ isFollowing: true, items: [{ ...PRICE_LIST, isFollowing: false }] });
  await screen.findByText('Price list');
  expect(findIcon('bell-off-outline')).not.toBeNull();
});

import { SCOPE, storeResponse } from '../test/offlineFixtures';
import { readStoredResource } from './resourceStorage';

const ITEMS = [
  { type: 'folder', id: 'signed', title: 'Signed' },
  { type: 'document', id: 'ten', title: 'Lease 10' },
  { type: 'document', id: 'two', title: 'Lease 2' },
];

async function readTitles(query) {
  await storeResponse('/folders/legal?direction=desc&sort=updated', { path: [], items: ITEMS });
  const { data } = await readStoredResource(SCOPE, `/folders/legal?${query}`);
  return data.items.map((item) => item.title);
}

it('reads a folder in an order that it was not saved in', async () => {
  expect(await readTitles('direction=asc&sort=name')).toEqual(['Signed', 'Lease 2', 'Lease 10']);
});

it('reads only the subfolders of a saved folder for the folder picker', async () => {
  expect(await readTitles('direction=asc&foldersOnly=true&sort=name')).toEqual(['Signed']);
});

import { File } from 'expo-file-system';

import { fileSystem } from './fileSystem';

const PATH = 'files/page-1.jpg';

const readText = async () => new File((await fileSystem.findFile(PATH)).uri).text();

beforeEach(() => fileSystem.deleteDirectory('files'));

it('stores the decoded bytes in a new directory', async () => {
  await fileSystem.writeBase64File(PATH, btoa('inline'));
  expect(await readText()).toBe('inline');
});

it('replaces an existing file', async () => {
  await fileSystem.writeBase64File(PATH, btoa('first'));
  await fileSystem.writeBase64File(PATH, btoa('second'));
  expect(await readText()).toBe('second');
});

it('lets a download finish when the same path is written during it', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (url, file) => {
    file.write('downloaded');
    await fileSystem.writeBase64File(PATH, btoa('inline'));
  });
  await fileSystem.downloadFile('https://example.com/page', PATH);
  expect(await readText()).toBe('downloaded');
});

import { act, screen } from '@testing-library/react-native';

import { adapters } from '../../adapters/registry';
import { createDocumentDetail } from '../../test/documentFixtures';
import { findRequests, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { promptToReplaceFile } from './versionActions';

const SAVE = 'POST /documents/terms/versions';

let finishUpload;
let isSavedPromise;

const waitForClosing = () => act(() => isSavedPromise);

beforeEach(async () => {
  adapters.filePicker.pickFiles.mockResolvedValue([{ uri: 'file:/a', name: 'a.pdf', size: 9 }]);
  mockRequest('GET /documents/terms/save-impact', { outsideLinkCount: 0, cancelsApproval: false });
  mockRequest('POST /files', () => new Promise((resolve) => (finishUpload = resolve)));
  mockRequest(SAVE, { number: 6 });
  renderScreen(null);
  await act(async () => {
    isSavedPromise = promptToReplaceFile(createDocumentDetail({ kind: 'file' }));
  });
  await screen.findByText(/No external share/);
  await pressButton('Upload and save');
});

it('saves the uploaded file as the next version', async () => {
  await act(async () => finishUpload({ ref: 'new' }));

  expect(await waitForClosing()).toBe(true);
  expect(findRequests(SAVE)[0].body).toMatchObject({ baseVersion: 5, fileRef: 'new' });
});

it('can cancel an upload that has sent nothing yet', async () => {
  await pressButton('Cancel upload');

  expect(await waitForClosing()).toBe(false);
});

it.each(['Cancel upload', 'Close'])(
  'saves no version when the upload ends just after %s',
  async (buttonName) => {
    await pressButton(buttonName);

    await act(async () => finishUpload({ ref: 'new' }));

    expect(findRequests(SAVE)).toEqual([]);
  },
);

it('offers no cancel once the version is being saved', async () => {
  mockRequest(SAVE, () => new Promise(() => {}));

  await act(async () => finishUpload({ ref: 'new' }));

  expect(screen.queryByRole('button', { name: 'Cancel upload' })).toBeNull();
});

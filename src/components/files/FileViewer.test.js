import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { Text } from 'react-native';

import { adapters } from '../../adapters/registry';
import { getOriginalEntry, loadCachedFile } from '../../offline/fileCache';
import { useConnection } from '../../stores/connection';
import { mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { FileViewer } from './FileViewer';

const FILE = { ref: 'ref', name: 'manual.pdf', sizeBytes: 2048 };
const PAGES = { kind: 'pages', hasText: true, pages: Array(300).fill({ width: 600, height: 800 }) };
const RECTANGLE = { x: 0.1, y: 0.1, width: 0.2, height: 0.02 };

function renderViewer(preview, props) {
  mockRequest('GET /files/ref/preview', { pages: [], ...preview });
  const handlers = {
    onActiveMatchChange: jest.fn(),
    onMatchCountChange: jest.fn(),
    onOpenFile: jest.fn(),
  };
  const textView = <Text>Extracted text</Text>;
  renderScreen(<FileViewer file={FILE} query="" textView={textView} {...handlers} {...props} />);
  return handlers;
}

async function layOutViewer() {
  const layout = { width: 400, height: 500 };
  fireEvent(await screen.findByTestId('page-viewer'), 'layout', { nativeEvent: { layout } });
}

it('downloads only the pages around the one that it opens on', async () => {
  renderViewer(PAGES, { initialPage: 200 });
  await layOutViewer();
  await screen.findByRole('img', { name: 'Page 201' });
  const urls = adapters.fileSystem.downloadFile.mock.calls.map(([url]) => url);
  expect(urls.map((url) => Number(url.match(/pages\/(\d+)/)[1]))).toEqual([199, 200, 201]);
});

it('loads a failed page again on Retry', async () => {
  adapters.fileSystem.downloadFile.mockRejectedValueOnce(new Error('status 500'));
  renderViewer({ ...PAGES, pages: PAGES.pages.slice(0, 1) });
  await layOutViewer();
  await pressButton('Retry');
  expect(await screen.findByRole('img', { name: 'Page 1' })).toBeOnTheScreen();
});

it('says that a page is not saved while offline', async () => {
  renderViewer(PAGES);
  await screen.findByTestId('page-viewer');
  act(() => useConnection.setState({ isOnline: false }));
  await layOutViewer();
  expect(await screen.findByText('Page 1 isn’t saved offline')).toBeOnTheScreen();
});

it("starts at the first match on the hit's page", async () => {
  const pageMatches = [2, 7, 7].map((page) => ({ page, rectangles: [RECTANGLE] }));
  mockRequest('GET /files/ref/matches', { pageMatches, textMatches: [] });
  const { onActiveMatchChange } = renderViewer(PAGES, { query: 'fee', initialPage: 7 });
  await waitFor(() => expect(onActiveMatchChange).toHaveBeenCalledWith(1));
});

it('shows the text for a match that is on no page', async () => {
  mockRequest('GET /files/ref/matches', { pageMatches: [], textMatches: [{ start: 0, end: 3 }] });
  renderViewer(PAGES, { query: 'fee' });
  expect(await screen.findByText('Extracted text')).toBeOnTheScreen();
});

it.each([
  ['processing', 'Preparing the preview'],
  ['encrypted', 'Protected file'],
  ['damaged', 'Damaged file'],
  ['unsupported', 'No preview'],
])('names the state of a file whose reason is %s', async (reason, expectedTitle) => {
  renderViewer({ kind: 'none', reason, message: 'Explanation' });
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('offers another app for a file without a preview', async () => {
  const { onOpenFile } = renderViewer({ kind: 'none', reason: 'encrypted' });
  await pressButton('Open in another app');
  expect(onOpenFile).toHaveBeenCalled();
});

it("streams a video with the session's headers", async () => {
  renderViewer({ kind: 'video' });
  await screen.findByLabelText('Video');
  expect(useVideoPlayer).toHaveBeenCalledWith({
    uri: 'https://docs.example.com/files/ref',
    headers: expect.objectContaining({ Authorization: 'Bearer token' }),
  });
});

it("plays the phone's copy of a video", async () => {
  const { uri } = await loadCachedFile(getOriginalEntry(FILE));
  renderViewer({ kind: 'video' });
  await screen.findByLabelText('Video');
  expect(useVideoPlayer).toHaveBeenCalledWith({ uri });
});

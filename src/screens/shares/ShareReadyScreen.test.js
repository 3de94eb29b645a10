import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { adapters } from '../../adapters/registry';
import { findRequests, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { buildShare } from '../../test/shareFixtures';
import { ShareReadyScreen } from './ShareReadyScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const share = buildShare();
const PREVIEW_URL = 'https://docs.example.com/s/preview';

async function renderReady() {
  const rule = { id: 'rule', triggers: ['comment'], enabled: true, muted: false };
  mockRequest('GET /shares/share', share);
  mockRequest('GET /shares/share/preview', { url: PREVIEW_URL });
  mockRequest('GET /follow-rules/state', { rule, inherited: [] });
  renderScreen(<ShareReadyScreen />, { id: 'share' });
  return screen.findByLabelText('Recipient’s page');
}

it('copies the whole link', async () => {
  await renderReady();
  await pressButton('Copy link');
  await screen.findByText('Link copied');
  expect(setStringAsync).toHaveBeenCalledWith(share.url);
});

it('sends the link through the share sheet', async () => {
  await renderReady();
  await pressButton('Send link');
  await waitFor(() => expect(adapters.shareSheet.shareText).toHaveBeenCalledWith(share.url));
});

it('keeps the WebView on the preview address', async () => {
  const { props } = await renderReady();
  expect(props.source.uri).toBe(PREVIEW_URL);
  expect(props.onShouldStartLoadWithRequest({ url: 'https://example.org' })).toBe(false);
});

it('adds share opens to the triggers that the member already follows', async () => {
  mockRequest('PUT /follow-rules', {});
  await renderReady();
  await pressButton('Tell me when it’s opened', 'switch');
  await waitFor(() => expect(findRequests('PUT /follow-rules')).toHaveLength(1));
  expect(findRequests('PUT /follow-rules')[0].body.triggers).toEqual(['comment', 'share_opened']);
});

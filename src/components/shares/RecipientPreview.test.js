import { act, screen, waitFor } from '@testing-library/react-native';

import { invalidateResources, useResources } from '../../stores/resources';
import { findRequests, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { RecipientPreview } from './RecipientPreview';

const PREVIEW_PATH = '/shares/share/preview';
const GET_PREVIEW = `GET ${PREVIEW_PATH}`;
const PREVIEW_LIFETIME_MS = 30 * 60 * 1000;

const findPageUrl = async () => (await screen.findByLabelText('Recipient’s page')).props.source.uri;

it('does not reload the page after a refetch', async () => {
  mockRequest(GET_PREVIEW, { url: 'first' });
  renderScreen(<RecipientPreview shareId="share" />);
  await findPageUrl();
  mockRequest(GET_PREVIEW, { url: 'second' });
  await act(async () => invalidateResources());
  await waitFor(() => expect(findRequests(GET_PREVIEW)).toHaveLength(2));
  expect(await findPageUrl()).toBe('first');
});

it('does not load a cached address that has expired', async () => {
  const entry = { data: { url: 'expired' }, savedAt: Date.now() - PREVIEW_LIFETIME_MS };
  useResources.setState({ entries: new Map([[PREVIEW_PATH, entry]]) });
  mockRequest(GET_PREVIEW, { url: 'fresh' });
  renderScreen(<RecipientPreview shareId="share" />);
  expect(await findPageUrl()).toBe('fresh');
});

it('loads the page after Retry', async () => {
  renderScreen(<RecipientPreview shareId="share" />);
  await screen.findByText('Couldn’t load the preview');
  mockRequest(GET_PREVIEW, { url: 'fresh' });
  await pressButton('Retry');
  expect(await findPageUrl()).toBe('fresh');
});

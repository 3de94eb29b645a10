import { screen } from '@testing-library/react-native';

import { useConnection } from '../../stores/connection';
import { mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { SearchScreen } from './SearchScreen';

it('loads the saved searches on a retry after the first load failed', async () => {
  renderScreen(<SearchScreen />);
  await screen.findByText(/Can’t reach Sheaf/);
  mockRequest('GET /saved-searches', { items: [{ id: 'saved', query: 'notice', filters: {} }] });
  mockRequest('GET /recently-viewed', { items: [] });

  await pressButton('Retry');

  expect(await screen.findByText('notice')).toBeOnTheScreen();
});

it('says that the phone is offline when no list is cached', async () => {
  useConnection.setState({ isOnline: false });
  renderScreen(<SearchScreen />);
  expect(await screen.findByText('You’re offline.')).toBeOnTheScreen();
});

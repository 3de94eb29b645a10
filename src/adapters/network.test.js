import { waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it('reads the connection again when the app returns to the foreground', async () => {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  network.watchConnection(listener);

  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;
  reportAppState('active');

  await waitFor(() => expect(listener.mock.calls).toEqual([[false], [true]]));
});

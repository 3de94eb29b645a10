import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

export const network = {
  /** Calls `listener(isOnline)` now and on every change; returns the unsubscribe function. */
  watchConnection(listener) {
    // isInternetReachable is ignored: the server can be on a network without internet access.
    const reportState = (state) => listener(state.isConnected !== false);
    const readState = () => getNetworkStateAsync().then(reportState);
    readState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android reports no network while it blocks a background app, and no event on unblocking.
      AppState.addEventListener('change', (state) => state === 'active' && readState()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  /** Calls `listener(isOnline)` now and on every change; returns the unsubscribe function. */
  watchConnection(listener) {
    // isInternetReachable is ignored: the server can be on a network without internet access.
    const reportState = (state) => listener(state.isConnected !== false);
    getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from './NetworkMonitor';

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // An unknown state counts as online, so that a request is attempted and reports its own error.
    const reportState = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    getNetworkStateAsync().then(reportState, () => listener(true));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};

import * as Network from 'expo-network';

export interface ConnectivityService {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const connectivity: ConnectivityService = {
  subscribe(listener) {
    function reportState(state: Network.NetworkState): void {
      listener(state.isConnected !== false);
    }

    void Network.getNetworkStateAsync().then(reportState);
    const subscription = Network.addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};

import * as Network from 'expo-network';

export interface ConnectivityService {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

const OFFLINE_POLL_INTERVAL_MS = 2000;

export const connectivity: ConnectivityService = {
  subscribe(listener) {
    let isOnline = true;

    function reportState(state: Network.NetworkState): void {
      isOnline = state.isConnected !== false;
      listener(isOnline);
    }

    function readState(): void {
      void Network.getNetworkStateAsync().then(reportState);
    }

    readState();
    const subscription = Network.addNetworkStateListener(reportState);
    // Android can deliver a lost network last after a change in the background, with no correction:
    // https://github.com/expo/expo/issues/47846
    const timer = setInterval(() => {
      if (!isOnline) readState();
    }, OFFLINE_POLL_INTERVAL_MS);

    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  },
};

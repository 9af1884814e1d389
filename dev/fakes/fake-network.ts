import type { ConnectivityService } from '@/packages/platform/connectivity';
import type { Services } from '@/packages/platform/services';

const NETWORK_ERROR = new TypeError('Network request failed');

/** An airplane mode switch. Going offline fails the requests in flight and every later one. */
export class FakeNetwork implements ConnectivityService {
  isOnline = true;

  private readonly onlineFetch: Services['fetch'];
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(onlineFetch: Services['fetch']) {
    this.onlineFetch = onlineFetch;
  }

  fetch: Services['fetch'] = (request, options) => {
    if (!this.isOnline) return Promise.reject(NETWORK_ERROR);
    return new Promise((resolve, reject) => {
      const unsubscribe = this.subscribe((isOnline) => {
        if (!isOnline) reject(NETWORK_ERROR);
      });
      this.onlineFetch(request, options).then(resolve, reject).finally(unsubscribe);
    });
  };

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

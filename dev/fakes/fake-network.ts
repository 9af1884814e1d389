import type { ConnectivityService } from '@/packages/platform/connectivity';
import type { Services } from '@/packages/platform/services';

/** An airplane mode switch: while offline, `fetch` fails as it would with no network. */
export class FakeNetwork implements ConnectivityService {
  isOnline = true;
  readonly fetch: Services['fetch'];

  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(onlineFetch: Services['fetch']) {
    this.fetch = (request, options) =>
      this.isOnline
        ? onlineFetch(request, options)
        : Promise.reject(new TypeError('Network request failed'));
  }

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

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/packages/platform/storage';

const CACHE_KEY = 'query-cache';
const WRITE_INTERVAL_MS = 250;

interface StoredClient extends PersistedClient {
  appVersion: string | undefined;
}

/**
 * Stores the query cache and the offline queue. Responses stored by another `appVersion` may lack
 * fields that this one reads, so they are discarded. The queue is always restored.
 */
export function createCachePersister(
  storage: KeyValueStorage,
  appVersion: string | undefined,
): Persister {
  return createAsyncStoragePersister({
    storage,
    key: CACHE_KEY,
    throttleTime: WRITE_INTERVAL_MS,
    serialize: (client) => JSON.stringify({ ...client, appVersion } satisfies StoredClient),
    deserialize(json) {
      const client: StoredClient = JSON.parse(json);
      if (client.appVersion === appVersion) return client;
      return { ...client, clientState: { ...client.clientState, queries: [] } };
    },
  });
}

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/packages/platform/storage';

const CACHE_KEY = 'query-cache';
const WRITE_INTERVAL_MS = 250;

interface StoredClient extends PersistedClient {
  appVersion: string | undefined;
}

interface CachePersisterOptions {
  /** Another version's responses may lack fields that this one reads, so they are discarded. */
  appVersion: string | undefined;
  shouldDiscardResponses: boolean;
}

/** Stores the query cache and the offline queue. The queue is always restored. */
export function createCachePersister(
  storage: KeyValueStorage,
  { appVersion, shouldDiscardResponses }: CachePersisterOptions,
): Persister {
  return createAsyncStoragePersister({
    storage,
    key: CACHE_KEY,
    throttleTime: WRITE_INTERVAL_MS,
    serialize: (client) => JSON.stringify({ ...client, appVersion } satisfies StoredClient),
    deserialize(json) {
      const client: StoredClient = JSON.parse(json);
      if (client.appVersion === appVersion && !shouldDiscardResponses) return client;
      return { ...client, clientState: { ...client.clientState, queries: [] } };
    },
  });
}

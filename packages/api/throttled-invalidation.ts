import type { QueryClient } from '@tanstack/react-query';

import { invalidateAfterFetch } from './invalidate-after-fetch';

const MIN_INTERVAL_MS = 2000;

/**
 * Returns a function that invalidates the queries whose key starts with `key`. The first call
 * refetches at once. Calls during that refetch, or within `MIN_INTERVAL_MS` of its start, share one
 * further refetch.
 */
export function createThrottledInvalidation(queryClient: QueryClient): (key: string) => void {
  const throttledKeys = new Set<string>();
  const deferredKeys = new Set<string>();

  async function invalidateKey(key: string): Promise<void> {
    if (throttledKeys.has(key)) {
      deferredKeys.add(key);
      return;
    }
    throttledKeys.add(key);
    await Promise.all([
      invalidateAfterFetch(queryClient, { queryKey: [key] }),
      new Promise((resolve) => setTimeout(resolve, MIN_INTERVAL_MS)),
    ]);
    throttledKeys.delete(key);
    if (deferredKeys.delete(key)) void invalidateKey(key);
  }

  return invalidateKey;
}

import { notifyManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { isConnectionError } from './api-error';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Whether a mounted screen shows cached data because the server did not answer. */
export function useIsServerUnreachable(): boolean {
  const cache = useQueryClient().getQueryCache();
  const subscribeToCache = useCallback(
    (listener: () => void) => cache.subscribe(notifyManager.batchCalls(listener)),
    [cache],
  );

  return useSyncExternalStore(subscribeToCache, () =>
    cache
      .findAll({ type: 'active' })
      .some(({ state }) => state.data !== undefined && isConnectionError(state.error)),
  );
}

/** False while the offline banner shows, when a cached "coding now" may be days old. */
export function useIsDataCurrent(): boolean {
  const isOnline = useIsOnline();
  const isServerUnreachable = useIsServerUnreachable();
  return isOnline && !isServerUnreachable;
}

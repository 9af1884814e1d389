import type { QueryClient } from '@tanstack/react-query';

import type { RealtimeService } from '@/packages/platform/realtime';

import { invalidateAfterFetch } from './invalidate-after-fetch';
import { createThrottledInvalidation } from './throttled-invalidation';
import type { Resource } from './types';

/** The first element of the key of each query that a change to the resource outdates. */
const OUTDATED_KEYS: Record<Resource, string[]> = {
  user: ['user', 'activity', 'teams'],
  devices: ['devices'],
  activity: ['activity', 'garden', 'teams'],
  items: ['items'],
  teams: ['teams'],
  inbox: ['inbox'],
  subscription: ['subscription', 'user', 'items', 'activity', 'teams'],
};

/** Applies socket events to the query cache. Returns a function that stops doing so. */
export function applyServerEvents(realtime: RealtimeService, queryClient: QueryClient): () => void {
  const invalidateKey = createThrottledInvalidation(queryClient);

  function invalidateKeys(keys: string[]): void {
    new Set(keys).forEach(invalidateKey);
  }

  const removeListeners = [
    // Events emitted before the connection are lost, so even a response of a moment ago is outdated.
    realtime.addListener('connect', () => void invalidateAfterFetch(queryClient)),
    // The request tells a revoked sign-in from an unreachable server.
    realtime.addListener('disconnect', () => invalidateKeys(['user'])),
    realtime.addListener('resource:change', ({ resources }) =>
      invalidateKeys(resources.flatMap((resource) => OUTDATED_KEYS[resource])),
    ),
    realtime.addListener('event:first', () => invalidateKeys(['user', 'devices'])),
    realtime.addListener('session:update', () => invalidateKeys(['sessions'])),
    // A new wait is neither throttled nor queued behind a request in flight.
    realtime.addListener('session:waiting', () => {
      void queryClient.cancelQueries({ queryKey: ['sessions'] });
      void queryClient.invalidateQueries({ queryKey: ['sessions'] });
    }),
    realtime.addListener('garden:actions', () => invalidateKeys(['garden'])),
    realtime.addListener('feed:update', (feed) => queryClient.setQueryData(['feed'], feed)),
  ];

  return () => removeListeners.forEach((removeListener) => removeListener());
}

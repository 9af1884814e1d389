import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/packages/platform/services';

import { useApi } from '../auth-context';
import { unwrapResponse, type ApiClient } from '../client';
import type { Feed } from '../types';
import { useApiQuery } from '../use-api-query';

export function createFeedQuery(api: ApiClient): UseQueryOptions<Feed> {
  return { queryKey: ['feed'], queryFn: () => unwrapResponse(api.GET('/feed')) };
}

/** Fetches the feed and subscribes to `feed:update`, only while `isActive`. */
export function useLiveFeed(isActive: boolean): UseQueryResult<Feed> {
  const api = useApi();
  const { realtime } = useServices();

  useEffect(() => {
    if (!isActive) return;
    const subscribeToFeed = (): void => realtime.sendEvent('feed:subscribe');
    subscribeToFeed();
    // A subscription ends with its connection.
    const removeConnectListener = realtime.addListener('connect', subscribeToFeed);
    return () => {
      removeConnectListener();
      realtime.sendEvent('feed:unsubscribe');
    };
  }, [isActive, realtime]);

  return useApiQuery({ ...createFeedQuery(api), enabled: isActive, staleTime: 0 });
}

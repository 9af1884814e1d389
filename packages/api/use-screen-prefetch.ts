import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from './auth-context';
import { useIsOnline } from './connection-status';
import { useToday } from './queries/activity';
import { ScreenPrefetcher } from './screen-prefetcher';
import { useIsForeground } from './use-is-foreground';

/** Lets the visible screen's requests go first. */
const START_DELAY_MS = 1000;

/** Caches the data of the screens that are not mounted yet, so that they open offline too. */
export function useScreenPrefetch(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const today = useToday();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const prefetcher = new ScreenPrefetcher(queryClient, api);
    const timer = setTimeout(() => prefetcher.prefetchScreens(today), START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      prefetcher.cancel();
    };
  }, [api, queryClient, today, isOnline, isForeground]);
}

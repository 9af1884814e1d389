import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getMonth } from '@/packages/lib/calendar-dates';

import { useApi } from './auth-context';
import { createForestQuery, createWeeklyRecapsQuery, useToday } from './queries/activity';
import { createBlockedUsersQuery } from './queries/moderation';
import { createTeamsQuery } from './queries/teams';
import { useIsForeground } from './use-is-foreground';

/** Fetches the data of the screens that are not mounted yet, so that they open offline too. */
export function useScreenPrefetch(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const month = getMonth(useToday());
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    void queryClient.prefetchQuery(createForestQuery(api, month));
    void queryClient.prefetchQuery(createWeeklyRecapsQuery(api));
    void queryClient.prefetchQuery(createTeamsQuery(api));
    void queryClient.prefetchQuery(createBlockedUsersQuery(api));
  }, [api, queryClient, month, isForeground]);
}

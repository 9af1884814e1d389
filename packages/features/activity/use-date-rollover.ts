import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useActivity } from '@/packages/api/queries/activity';
import { useLocalDate } from '@/packages/lib/use-local-date';

const DATE_DEPENDENT_KEYS = ['activity', 'garden', 'teams'];
const RETRY_INTERVAL_MS = 60_000;

/** Refetches daily figures after midnight, repeatedly while the phone's date leads the server's. */
export function useDateRollover(): void {
  const queryClient = useQueryClient();
  const localDate = useLocalDate();
  const cachedDate = useActivity().data?.today.date ?? localDate;
  const isOutdated = cachedDate < localDate;

  useEffect(() => {
    if (!isOutdated) return;

    function invalidateDailyQueries(): void {
      for (const key of DATE_DEPENDENT_KEYS) {
        void queryClient.invalidateQueries({ queryKey: [key] }, { cancelRefetch: false });
      }
    }

    invalidateDailyQueries();
    const timer = setInterval(invalidateDailyQueries, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient, isOutdated]);
}

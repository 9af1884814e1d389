import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import { useLocalDate } from '@/packages/lib/use-local-date';

import { useApi } from '../auth-context';
import { unwrapResponse, type ApiClient } from '../client';
import type { Activity, DailyStat, Forest, Summary, WeeklyRecaps } from '../types';
import { useApiQuery } from '../use-api-query';

export function createActivityQuery(api: ApiClient): UseQueryOptions<Activity> {
  return {
    queryKey: ['activity', 'overview'],
    queryFn: () => unwrapResponse(api.GET('/activity')),
  };
}

/** A cached `today` may be an earlier day: compare its `date` with `useToday()`. */
export function useActivity(): UseQueryResult<Activity> {
  return useApiQuery(createActivityQuery(useApi()));
}

/** The phone's date, or the server's if the phone's clock is behind. */
export function useToday(): string {
  const localDate = useLocalDate();
  const serverDate = useActivity().data?.today.date ?? localDate;
  return serverDate > localDate ? serverDate : localDate;
}

export function createDailyStatQuery(api: ApiClient, date: string): UseQueryOptions<DailyStat> {
  return {
    queryKey: ['activity', 'days', date],
    queryFn: () => unwrapResponse(api.GET('/days/{date}', { params: { path: { date } } })),
  };
}

/** Reads the latest day from the overview, so that both always show the same figures. */
export function useDailyStat(date: string): UseQueryResult<DailyStat> {
  const api = useApi();
  const { queryKey, queryFn } = createActivityQuery(api);
  const latestDayQuery = useApiQuery({ queryKey, queryFn, select: (activity) => activity.today });
  const isLatestDay = latestDayQuery.data?.date === date;
  const dayQuery = useApiQuery({ ...createDailyStatQuery(api, date), enabled: !isLatestDay });
  return isLatestDay ? latestDayQuery : dayQuery;
}

export function createForestQuery(api: ApiClient, month: string): UseQueryOptions<Forest> {
  return {
    queryKey: ['activity', 'forest', month],
    queryFn: () => unwrapResponse(api.GET('/forest/{month}', { params: { path: { month } } })),
  };
}

export function useForest(month: string): UseQueryResult<Forest> {
  return useApiQuery(createForestQuery(useApi(), month));
}

export function createWeeklyRecapsQuery(api: ApiClient): UseQueryOptions<WeeklyRecaps> {
  return { queryKey: ['activity', 'recaps'], queryFn: () => unwrapResponse(api.GET('/recaps')) };
}

export function useWeeklyRecaps(): UseQueryResult<WeeklyRecaps> {
  return useApiQuery(createWeeklyRecapsQuery(useApi()));
}

export function useSummary(): UseQueryResult<Summary> {
  const api = useApi();
  return useApiQuery({
    queryKey: ['activity', 'summary'],
    queryFn: () => unwrapResponse(api.GET('/summary')),
  });
}

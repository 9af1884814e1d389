import type { FetchQueryOptions, QueryClient } from '@tanstack/react-query';

import { addMonths, getMonth } from '@/packages/lib/calendar-dates';

import type { ApiClient } from './client';
import {
  createActivityQuery,
  createDailyStatQuery,
  createForestQuery,
  createWeeklyRecapsQuery,
} from './queries/activity';
import { createDevicesQuery } from './queries/devices';
import { createFeedQuery } from './queries/feed';
import { createInboxQuery } from './queries/inbox';
import { createBlockedUsersQuery } from './queries/moderation';
import { createTeamQuery, createTeamReportQuery, createTeamsQuery } from './queries/teams';
import type { DailyStat } from './types';

const RECENT_DAY_COUNT = 31;
/** For the screens below the tabs. With 20 teams, refreshing them all takes over 40 requests. */
const MAX_AGE_MS = 60 * 60_000;

/** Fills the query cache one request at a time. A failed request is skipped. */
export class ScreenPrefetcher {
  private readonly queryClient: QueryClient;
  private readonly api: ApiClient;
  private isCanceled = false;

  constructor(queryClient: QueryClient, api: ApiClient) {
    this.queryClient = queryClient;
    this.api = api;
  }

  async prefetchScreens(today: string): Promise<void> {
    const month = getMonth(today);
    await this.fetchIfStale(createForestQuery(this.api, month));
    await this.fetchIfStale(createWeeklyRecapsQuery(this.api));
    await this.prefetchTeams();
    await this.fetchIfExpired(createInboxQuery(this.api));
    await this.fetchIfExpired(createFeedQuery(this.api));
    await this.fetchIfExpired(createDevicesQuery(this.api));
    await this.fetchIfExpired(createBlockedUsersQuery(this.api));
    await this.fetchIfExpired(createForestQuery(this.api, addMonths(month, -1)));
    await this.prefetchRecentDays();
  }

  cancel(): void {
    this.isCanceled = true;
  }

  private async prefetchTeams(): Promise<void> {
    const teamList = await this.fetchIfStale(createTeamsQuery(this.api));
    for (const { id } of teamList?.teams ?? []) {
      await this.fetchIfExpired(createTeamQuery(this.api, id));
      await this.fetchIfExpired(createTeamReportQuery(this.api, id, 0));
    }
  }

  /** Fetches only the days whose minutes in the calendar differ from the cached ones. */
  private async prefetchRecentDays(): Promise<void> {
    const activity = await this.fetchIfStale(createActivityQuery(this.api));
    const activeDays = activity?.calendar.slice(-RECENT_DAY_COUNT).filter((day) => day.minutes > 0);
    for (const { date, minutes } of activeDays?.reverse() ?? []) {
      const query = createDailyStatQuery(this.api, date);
      const cachedStat = this.queryClient.getQueryData<DailyStat>(query.queryKey);
      if (cachedStat?.minutes !== minutes) await this.fetchIfStale(query);
    }
  }

  private async fetchIfStale<Data>(query: FetchQueryOptions<Data>): Promise<Data | undefined> {
    if (!this.isCanceled) await this.queryClient.prefetchQuery(query);
    return this.queryClient.getQueryData<Data>(query.queryKey);
  }

  /** Unlike `staleTime`, this ignores invalidation, which every socket connection causes. */
  private async fetchIfExpired<Data>(query: FetchQueryOptions<Data>): Promise<void> {
    const updatedAtMs = this.queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0;
    if (Date.now() - updatedAtMs > MAX_AGE_MS) await this.fetchIfStale(query);
  }
}

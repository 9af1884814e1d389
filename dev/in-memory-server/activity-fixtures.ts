import type {
  Activity,
  CountsByName,
  DailyStat,
  DayMinutes,
  Forest,
  PeriodTotals,
  Summary,
  WeeklyRecap,
} from '@/packages/api/types';
import {
  addDays,
  getLocalDate,
  getMonth,
  getWeekStart,
  listDates,
  listMonthDates,
  listWeekDates,
} from '@/packages/lib/calendar-dates';

import { getCodingProfile } from './coding-profiles';
import { createDailyStat, getSeason } from './daily-stat-fixtures';
import type { ServerState } from './handler-types';

const UNLOCKED_DAY_COUNT = 31;

function getDateDaysAgo(dayCount: number): string {
  return addDays(getLocalDate(), -dayCount);
}

export function getDailyStat(state: ServerState, date: string): DailyStat {
  const { dayCount, createStat } = getCodingProfile(state);
  const isInHistory = date > getDateDaysAgo(dayCount) && date <= getLocalDate();
  return isInHistory ? createStat(date) : createDailyStat(date, null);
}

export function isDateLocked(state: ServerState, date: string): boolean {
  const isOld = date <= getDateDaysAgo(UNLOCKED_DAY_COUNT);
  return isOld && !state.user.isPro && getDailyStat(state, date).minutes > 0;
}

function listUnlockedStats(state: ServerState, dates: string[]): DailyStat[] {
  return dates.map((date) =>
    isDateLocked(state, date) ? createDailyStat(date, null) : getDailyStat(state, date),
  );
}

function listDayMinutes(state: ServerState, dates: string[]): DayMinutes[] {
  return listUnlockedStats(state, dates).map(({ date, minutes }) => ({ date, minutes }));
}

function mergeCounts(countsByDay: CountsByName[]): CountsByName {
  const totals: CountsByName = {};
  for (const [name, count] of countsByDay.flatMap((counts) => Object.entries(counts))) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  return totals;
}

function calculateTotals(state: ServerState, dates: string[]): PeriodTotals & { energy: number } {
  const stats = listUnlockedStats(state, dates);
  const sumValues = (getValue: (stat: DailyStat) => number): number =>
    stats.reduce((total, stat) => total + getValue(stat), 0);
  return {
    minutes: sumValues((stat) => stat.minutes),
    commits: sumValues((stat) => stat.commits),
    testsPassed: sumValues((stat) => stat.testsPassed),
    testsFailed: sumValues((stat) => stat.testsFailed),
    edits: sumValues((stat) => stat.edits),
    files: sumValues((stat) => stat.files),
    energy: sumValues((stat) => stat.energy),
    byTool: mergeCounts(stats.map((stat) => stat.byTool)),
    byLanguage: mergeCounts(stats.map((stat) => stat.byLanguage)),
    byProject: mergeCounts(stats.map((stat) => stat.byProject)),
  };
}

export function createActivity(state: ServerState): Activity {
  const today = getLocalDate();
  const calendarDates = listDates(getWeekStart(getDateDaysAgo(14 * 7)), today);
  const { streak, bestStreak } = getCodingProfile(state);
  return {
    today: getDailyStat(state, today),
    streak,
    bestStreak,
    streakGoalMinutes: 15,
    isStreakGoalMet: streak > 0,
    last7Days: calculateTotals(state, calendarDates.slice(-7)),
    last30Days: calculateTotals(state, calendarDates.slice(-30)),
    calendar: listUnlockedStats(state, calendarDates).map(({ date, minutes, tree }) => ({
      date,
      minutes,
      size: tree?.size,
      isLocked: isDateLocked(state, date),
    })),
  };
}

export function createForest(state: ServerState, month: string): Forest {
  const dates = listMonthDates(month);
  const trees = listUnlockedStats(state, dates).flatMap((stat) => stat.tree ?? []);
  const { minutes, commits } = calculateTotals(state, dates);
  return {
    month,
    season: getSeason(dates[0]),
    trees,
    lockedDates: dates.filter((date) => isDateLocked(state, date)),
    minutes,
    commits,
    bestDayMinutes: Math.max(0, ...trees.map((tree) => tree.minutes)),
    hasEarlierMonth: month > getMonth(getDateDaysAgo(getCodingProfile(state).dayCount - 1)),
  };
}

/** The recap of the week that contains `date`. */
export function createWeeklyRecap(state: ServerState, date: string): WeeklyRecap {
  const dates = listWeekDates(date);
  const previousDates = dates.filter((day) => day <= getLocalDate()).map((day) => addDays(day, -7));
  const { minutes, commits, testsPassed, files, energy } = calculateTotals(state, dates);
  const trees = listUnlockedStats(state, dates).flatMap((stat) => stat.tree ?? []);
  return {
    days: listDayMinutes(state, dates),
    trees,
    season: getSeason(date),
    minutes,
    previousMinutes: calculateTotals(state, previousDates).minutes,
    commits,
    testsPassed,
    files,
    energy,
    streak: listDates(getDateDaysAgo(getCodingProfile(state).streak - 1), date).length,
    ...(minutes > 0 && { topTool: 'claude_code', topLanguage: trees.at(-1)?.language }),
  };
}

export function createSummary(state: ServerState): Summary {
  return {
    slime: state.user.slime,
    entries: listDates(getLocalDate(), getDateDaysAgo(-14)).map((date, index) => ({
      date,
      streak: index > 1 ? 0 : getCodingProfile(state).streak,
      days: listDayMinutes(state, listDates(addDays(date, -6), date)),
    })),
  };
}

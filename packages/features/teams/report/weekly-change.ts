import type { TeamReport } from '@/packages/api/types';

interface WeeklyChange {
  direction: 'up' | 'down' | 'unchanged';
  /** Rounded, and never negative. */
  percent: number;
}

/** Compares the minutes with the week before. Returns null if that week has none. */
export function calculateWeeklyChange({
  totals,
  previousTotals,
}: Pick<TeamReport, 'totals' | 'previousTotals'>): WeeklyChange | null {
  if (previousTotals.minutes === 0) return null;
  const percent = Math.round((totals.minutes / previousTotals.minutes - 1) * 100);
  if (percent === 0) return { direction: 'unchanged', percent: 0 };
  return { direction: percent > 0 ? 'up' : 'down', percent: Math.abs(percent) };
}

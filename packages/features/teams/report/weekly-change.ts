import type { TeamReport } from '@/packages/api/types';

interface WeeklyChange {
  direction: 'up' | 'down' | 'unchanged';
  /** Rounded, and never negative. */
  percent: number;
}

type ComparedTotals = Pick<TeamReport, 'totals' | 'previousTotals'>;

export function hasPreviousActivity({ previousTotals }: ComparedTotals): boolean {
  return previousTotals.minutes > 0;
}

/** Compares the minutes with the week before. Returns null if that week has none. */
export function calculateWeeklyChange(report: ComparedTotals): WeeklyChange | null {
  if (!hasPreviousActivity(report)) return null;
  const percent = Math.round((report.totals.minutes / report.previousTotals.minutes - 1) * 100);
  if (percent === 0) return { direction: 'unchanged', percent: 0 };
  return { direction: percent > 0 ? 'up' : 'down', percent: Math.abs(percent) };
}

import type { CountsByName } from '@/packages/api/types';

export interface RankedCount {
  name: string;
  count: number;
  /** The entry's part of the sum, from 0 to 1. */
  fraction: number;
}

/** Sorts by descending count. The empty name, which stands for all others, comes last. */
export function rankCounts(counts: CountsByName): RankedCount[] {
  const entries = Object.entries(counts).filter(([, count]) => count > 0);
  const total = entries.reduce((sum, [, count]) => sum + count, 0);
  return entries
    .map(([name, count]) => ({ name, count, fraction: count / total }))
    .sort((a, b) => Number(a.name === '') - Number(b.name === '') || b.count - a.count);
}

// `npm run check:native` compares these types with targets/_shared/WidgetSummary.swift.
// A stored summary outlives an app update: when these types change, change its storage keys too.
import type { SpriteName } from '@/packages/sprites/sprite';

export interface WidgetDay {
  weekdayLabel: string;
  minutes: number;
  /** The bar's height, from 0 to 1. */
  fraction: number;
}

/** What to show on `date` if no further event arrives. */
export interface WidgetEntry {
  date: string;
  isEmpty: boolean;
  todayText: string;
  /** `h:mm`, for the circular complication. */
  todayShortText: string;
  weekText: string;
  streakText: string;
  inlineText: string;
  accessibilityLabel: string;
  /** The 7 days that end on `date`. */
  days: WidgetDay[];
}

export interface WidgetLabels {
  today: string;
  week: string;
  empty: string;
  emptyShort: string;
}

export interface WidgetSummary {
  /** Back to front. */
  slimeLayers: SpriteName[];
  labels: WidgetLabels;
  /** Ascending. The last one is empty, and the empty state shows no date, so it never expires. */
  entries: WidgetEntry[];
}

/** The latest entry that has begun. After a flight west, none has, and the first one applies. */
export function selectEntry({ entries }: WidgetSummary, today: string): WidgetEntry {
  return entries.findLast(({ date }) => date <= today) ?? entries[0];
}

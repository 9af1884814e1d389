import type { DailyStat, Season, TreeSize, TreeSpecies } from '@/packages/api/types';

type DayFixture = [minutes: number, size: TreeSize] | null;

/** Five weeks from a Monday, repeated through the calendar. `null` is a day of rest. */
// prettier-ignore
const DAY_CYCLE: DayFixture[] = [
  [284, 'L'], [372, 'XL'], [221, 'L'], [148, 'M'], [196, 'L'], null, [42, 'S'],
  [167, 'M'], [305, 'L'], [422, 'XL'], [254, 'L'], [131, 'M'], [55, 'S'], null,
  [238, 'L'], [176, 'M'], [318, 'L'], [388, 'XL'], [94, 'M'], [27, 'S'], [112, 'M'],
  [341, 'L'], [209, 'L'], [158, 'M'], [266, 'L'], [365, 'XL'], null, null,
  [192, 'L'], [397, 'XL'], [143, 'M'], [277, 'L'], [214, 'L'], [86, 'M'], [34, 'S'],
];
const CYCLE_START_MS = Date.parse('2024-01-01');
const DAY_MS = 86_400_000;

const LANGUAGES: [language: string, species: TreeSpecies][] = [
  ['TypeScript', 'oak'],
  ['Go', 'pine'],
  ['Swift', 'cherry'],
  ['TypeScript', 'oak'],
  ['JavaScript', 'ginkgo'],
  ['Go', 'pine'],
  ['TypeScript', 'oak'],
  ['Rust', 'maple'],
  ['Python', 'willow'],
  ['Swift', 'cherry'],
  ['Markdown', 'birch'],
];

/** The hours of a day in the order in which they fill, each with its most minutes. */
// prettier-ignore
const HOUR_CAPACITIES = [
  [10, 33], [11, 54], [15, 47], [14, 21], [9, 9], [12, 28], [13, 6], [16, 51], [17, 44], [21, 38],
  [18, 19], [22, 49], [20, 14], [23, 20], [8, 60], [19, 60], [7, 52], [0, 60], [1, 41],
];

const SEASONS: Season[] = ['winter', 'spring', 'summer', 'autumn'];

export function getSeason(date: string): Season {
  return SEASONS[Math.floor((new Date(date).getUTCMonth() + 1) / 3) % SEASONS.length];
}

function getDayIndex(date: string): number {
  return Math.abs(Date.parse(date) - CYCLE_START_MS) / DAY_MS;
}

export function getDayFixture(date: string): DayFixture {
  return DAY_CYCLE[getDayIndex(date) % DAY_CYCLE.length];
}

function distributeMinutes(minutes: number): number[] {
  const hourly = Array<number>(24).fill(0);
  let remainingMinutes = minutes;
  for (const [hour, capacity] of HOUR_CAPACITIES) {
    hourly[hour] = Math.min(capacity, remainingMinutes);
    remainingMinutes -= hourly[hour];
  }
  return hourly;
}

export function createDailyStat(date: string, fixture: DayFixture): DailyStat {
  const [minutes, size] = fixture ?? [0];
  const scaleMinutes = (factor: number): number => Math.round(minutes * factor);
  const counts = {
    date,
    minutes,
    commits: scaleMinutes(0.024),
    testsPassed: scaleMinutes(0.03),
    testsFailed: scaleMinutes(0.009),
    edits: scaleMinutes(0.6),
    files: scaleMinutes(0.2),
    energy: scaleMinutes(1.835),
    hourly: distributeMinutes(minutes),
  };
  if (!size) return { ...counts, byTool: {}, byLanguage: {}, byProject: {} };

  const dayIndex = getDayIndex(date);
  const [language, species] = LANGUAGES[dayIndex % LANGUAGES.length];
  return {
    ...counts,
    byTool: {
      claude_code: scaleMinutes(0.64),
      codex: scaleMinutes(0.22),
      [dayIndex % 3 ? 'cursor' : 'gemini_cli']: scaleMinutes(0.14),
    },
    byLanguage: { [language]: scaleMinutes(0.45), SQL: scaleMinutes(0.1), CSS: scaleMinutes(0.05) },
    byProject: {
      'checkout-api': scaleMinutes(0.58),
      'design-system': scaleMinutes(0.28),
      [dayIndex % 3 ? 'mobile-app' : 'dotfiles']: scaleMinutes(0.14),
    },
    tree: { date, minutes, size, species, language, season: getSeason(date) },
  };
}

import type { AgentSession, CountsByName, DailyStat } from '@/packages/api/types';
import { addDays, getDayOfMonth, getLocalDate } from '@/packages/lib/calendar-dates';

import {
  createAgentSession,
  createAgentSessions,
  createParallelSessions,
} from './agent-session-fixtures';
import { createDailyStat, getDayFixture } from './daily-stat-fixtures';
import type { ServerState } from './handler-types';
import { getTimestampMinutesAgo } from './timestamps';

/** A kind of user, from whom every activity response is derived. */
interface CodingProfile {
  /** The length of the history, which ends today. */
  dayCount: number;
  streak: number;
  bestStreak: number;
  createStat: (date: string) => DailyStat;
  createSessions: () => AgentSession[];
}

const REGULAR_STREAK = 12;
const LONG_PROJECT_NAMES = Array.from(
  { length: 50 },
  (_, index) =>
    `${['billing', 'search', 'identity'][index % 3]}-platform-migration-service-${index}`,
);
const MANY_LANGUAGES = 'TypeScript,Go,Protocol Buffers,Rust,SQL,Markdown,Shell,Zig,Nix'.split(',');

/** Gives the first name `topCount`, the second half of it, the third a third, and so on. */
function createDescendingCounts(names: string[], topCount: number): CountsByName {
  return Object.fromEntries(names.map((name, index) => [name, Math.ceil(topCount / (index + 1))]));
}

function createRegularStat(date: string): DailyStat {
  const today = getLocalDate();
  const lastRestDate = addDays(today, -REGULAR_STREAK);
  if (date === today) return createDailyStat(date, [206, 'L']);
  if (date === lastRestDate) return createDailyStat(date, null);
  if (date > lastRestDate) return createDailyStat(date, getDayFixture(date) ?? [38, 'S']);
  return createDailyStat(date, getDayFixture(date));
}

function createHeavyStat(date: string): DailyStat {
  return {
    ...createDailyStat(date, [610 + (getDayOfMonth(date) % 5) * 24, 'XL']),
    commits: 64,
    testsPassed: 385,
    edits: 4120,
    files: 486,
    byTool: createDescendingCounts(['claude_code', 'codex', 'gemini_cli', 'cursor'], 605),
    byLanguage: createDescendingCounts(MANY_LANGUAGES, 1450),
    byProject: { ...createDescendingCounts(LONG_PROJECT_NAMES, 320), '': 45 },
  };
}

const CODING_PROFILES = {
  none: {
    dayCount: 0,
    streak: 0,
    bestStreak: 0,
    createStat: (date) => createDailyStat(date, null),
    createSessions: () => [],
  },
  firstDay: {
    dayCount: 1,
    streak: 0,
    bestStreak: 0,
    createStat: (date) => ({
      ...createDailyStat(date, [3, 'S']),
      byTool: { claude_code: 3 },
      byProject: { 'checkout-api': 3 },
    }),
    createSessions: () => [
      createAgentSession({ activeMinutes: 3, startedAt: getTimestampMinutesAgo(4) }),
    ],
  },
  regular: {
    dayCount: 130,
    streak: REGULAR_STREAK,
    bestStreak: 21,
    createStat: createRegularStat,
    createSessions: createAgentSessions,
  },
  heavy: {
    dayCount: 412,
    streak: 412,
    bestStreak: 412,
    createStat: createHeavyStat,
    createSessions: () => createParallelSessions(LONG_PROJECT_NAMES.slice(0, 20)),
  },
} satisfies Record<string, CodingProfile>;

/** A screen tour sets `codingProfile` to show another kind of user than the scenario's. */
export function getCodingProfile(
  state: ServerState & { codingProfile?: keyof typeof CODING_PROFILES },
): CodingProfile {
  return CODING_PROFILES[state.codingProfile ?? (state.isEmpty ? 'none' : 'regular')];
}

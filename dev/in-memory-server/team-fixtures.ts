import type {
  Team,
  TeamMember,
  TeamReport,
  TeamSummary,
  TeamTotals,
  User,
} from '@/packages/api/types';
import {
  addDays,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekdayIndex,
  listWeekDates,
} from '@/packages/lib/calendar-dates';

import { CODERS } from './coder-fixtures';
import { getTimestampMinutesAgo } from './timestamps';

export type TeamRecord = Pick<Team, 'id' | 'name' | 'ownerId' | 'inviteCode'> & {
  /** Every member except the signed-in user. */
  teammates: TeamMember[];
};

const MINUTES_PER_DAY = 24 * 60;
const DAILY_GROWTH_FACTOR = 1.035;
const FREE_WEEK_COUNT = 4;
const RECORDED_WEEK_COUNT = 9;

const ACTIVITY_PATTERNS = [
  { todayMinutes: 252, streak: 31, idleMinutes: 0 },
  { todayMinutes: 125, streak: 8, idleMinutes: 40 },
  { todayMinutes: 77, streak: 2, idleMinutes: 190 },
  { todayMinutes: 0, streak: 0, idleMinutes: 1800 },
  { todayMinutes: 164, streak: 15, idleMinutes: 0 },
  { todayMinutes: 38, streak: 4, idleMinutes: 320 },
  { todayMinutes: 96, streak: 6, idleMinutes: 75 },
];

/** A cycle of past days' minutes. Each member starts at another index. */
const PAST_MINUTES = [214, 96, 178, 42, 251, 133, 0, 187, 68, 159, 305, 121, 24];

function createTeammate(coderIndex: number): TeamMember {
  const pattern = ACTIVITY_PATTERNS[coderIndex % ACTIVITY_PATTERNS.length];
  const factor = 1 - Math.floor(coderIndex / ACTIVITY_PATTERNS.length) * 0.11;
  const canNudge = pattern.idleMinutes > MINUTES_PER_DAY;
  return {
    ...CODERS[coderIndex],
    joinedAt: getTimestampMinutesAgo((60 - coderIndex) * MINUTES_PER_DAY),
    todayMinutes: Math.round(pattern.todayMinutes * factor),
    streak: Math.round(pattern.streak * factor),
    lastActiveAt: getTimestampMinutesAgo(pattern.idleMinutes),
    isCodingNow: pattern.idleMinutes === 0,
    canSendKudos: true,
    canNudge,
    nudgeErrorCode: canNudge ? undefined : 'teammate_not_idle',
  };
}

function createTeammates(firstCoderIndex: number, count: number): TeamMember[] {
  return Array.from({ length: count }, (_, index) => createTeammate(firstCoderIndex + index));
}

export function createTeamRecords(userId: string): TeamRecord[] {
  return [
    {
      id: 'team-0',
      name: 'Night Owls',
      ownerId: userId,
      inviteCode: 'H4TK9WQE',
      teammates: createTeammates(0, 4),
    },
    {
      id: 'team-1',
      name: 'Checkout Squad',
      ownerId: 'coder-4',
      inviteCode: 'R7NC2VXA',
      teammates: createTeammates(4, 6),
    },
    {
      id: 'team-2',
      name: 'Weekend Open Source Collective',
      ownerId: 'coder-7',
      inviteCode: 'B3ZM8KPD',
      teammates: createTeammates(0, 49),
    },
  ];
}

/** A team that the signed-in user has not joined. */
export function createJoinableTeamRecord(): TeamRecord {
  return {
    id: 'team-3',
    name: 'Early Birds',
    ownerId: 'coder-11',
    inviteCode: 'M5GW6TYF',
    teammates: createTeammates(11, 2),
  };
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getMemberMinutes(member: TeamMember, date: string): number {
  const daysAgo = (Date.parse(getLocalDate()) - Date.parse(date)) / (MINUTES_PER_DAY * 60_000);
  if (daysAgo < 0 || !member.lastActiveAt) return 0;
  if (daysAgo === 0) return member.todayMinutes;
  const minutes = PAST_MINUTES[(daysAgo + member.streak) % PAST_MINUTES.length];
  return Math.round(minutes / DAILY_GROWTH_FACTOR ** daysAgo);
}

function createTotals(members: TeamMember[], dates: string[]): TeamTotals {
  const minutes = sumValues(
    members.flatMap((member) => dates.map((date) => getMemberMinutes(member, date))),
  );
  return { minutes, commits: Math.round(minutes / 38), testsPassed: Math.round(minutes / 27) };
}

export function createTeam({ teammates, ...record }: TeamRecord, ownMember: TeamMember): Team {
  const members = [ownMember, ...teammates].sort(
    (first, second) => second.todayMinutes - first.todayMinutes,
  );
  const today = getLocalDate();
  return {
    ...record,
    members,
    inviteUrl: `https://mossbit.example/join#${record.inviteCode}`,
    createdAt: ownMember.joinedAt,
    season: 'spring',
    todayMinutes: createTotals(members, [today]).minutes,
    weekMinutes: createTotals(members, listWeekDates(today)).minutes,
    streak: Math.max(...members.map(({ streak }) => streak)),
  };
}

export function createTeamSummary({ id, name, todayMinutes, members }: Team): TeamSummary {
  return {
    id,
    name,
    todayMinutes,
    memberCount: members.length,
    codingNowCount: members.filter(({ isCodingNow }) => isCodingNow).length,
    slimes: members.slice(0, 5).map(({ slime }) => slime),
  };
}

export function createTeamReport({ members }: Team, weeksAgo: number, { isPro }: User): TeamReport {
  const today = getLocalDate();
  const dates = listWeekDates(addDays(today, -weeksAgo * DAYS_PER_WEEK));
  const elapsedDates = weeksAgo === 0 ? dates.slice(0, getWeekdayIndex(today) + 1) : dates;
  return {
    days: dates.map((date) => ({ date, minutes: createTotals(members, [date]).minutes })),
    totals: createTotals(members, dates),
    previousTotals: createTotals(
      members,
      elapsedDates.map((date) => addDays(date, -DAYS_PER_WEEK)),
    ),
    members: members
      .map((member) => ({
        userId: member.userId,
        displayName: member.displayName,
        slime: member.slime,
        totals: createTotals([member], dates),
      }))
      .sort((first, second) => second.totals.minutes - first.totals.minutes),
    hasEarlierWeek: weeksAgo + 1 < RECORDED_WEEK_COUNT,
    isEarlierWeekLocked: !isPro && weeksAgo + 1 >= FREE_WEEK_COUNT,
  };
}

import {
  toolValues,
  type Feed,
  type TeamMessage,
  type TeamMessageKind,
} from '@/packages/api/types';

import { CODERS } from './coder-fixtures';
import type { Handlers, ServerState } from './handler-types';
import { createTeamRecords, type TeamRecord } from './team-fixtures';
import { createTeamHandlers } from './team-handlers';
import { getTimestampMinutesAgo } from './timestamps';

const UNLISTED_CODER_COUNT = 78;
const COUNTRY_CODES = [
  'KR',
  'JP',
  'US',
  undefined,
  'NG',
  'BR',
  'IN',
  'KR',
  'DE',
  'JP',
  'MX',
  'NO',
  'GH',
  'FR',
  'SG',
  'SE',
  'AE',
  'KR',
  'ES',
];

function createMessage(
  kind: TeamMessageKind,
  coderIndex: number,
  team: TeamRecord,
  minutesAgo: number,
): TeamMessage {
  const { userId, displayName, slime } = CODERS[coderIndex];
  return {
    id: `message-${minutesAgo}`,
    kind,
    fromUserId: userId,
    fromDisplayName: displayName,
    fromSlime: slime,
    teamId: team.id,
    teamName: team.name,
    at: getTimestampMinutesAgo(minutesAgo),
    isRead: minutesAgo > 180,
  };
}

function createMessages(userId: string): TeamMessage[] {
  const teams = createTeamRecords(userId);
  return [
    createMessage('kudos', 0, teams[0], 12),
    createMessage('kudos', 4, teams[1], 135),
    ...[1500, 1501, 1502].map((minutesAgo) => createMessage('kudos', 2, teams[0], minutesAgo)),
    createMessage('kudos', 8, teams[2], 4400),
    createMessage('kudos', 5, teams[1], 9000),
    createMessage('nudge', 1, teams[0], 19_000),
  ];
}

function createFeed({ isEmpty, user }: ServerState, blockedUserIds: Set<string>): Feed {
  if (isEmpty) return { entries: [], totalCount: 0 };
  const coders = CODERS.map((coder, index) => ({ ...coder, countryCode: COUNTRY_CODES[index] }));
  if (user.feedVisible) {
    const { id: userId, displayName, slime, countryCode } = user;
    coders[2] = { userId, displayName, slime, countryCode: countryCode ?? undefined };
  }
  const entries = coders
    .map((coder, index) => ({
      ...coder,
      tool: toolValues[index % toolValues.length],
      minutes: Math.ceil(142 * 0.91 ** index),
    }))
    .filter(({ userId }) => !blockedUserIds.has(userId));
  return { entries, totalCount: entries.length + UNLISTED_CODER_COUNT };
}

export function createSocialHandlers(state: ServerState): Handlers {
  const blockedUserIds = new Set(state.isEmpty ? [] : ['coder-49']);
  let messages = state.isEmpty ? [] : createMessages(state.user.id);

  return {
    ...createTeamHandlers(state, blockedUserIds),
    'GET /inbox': () => ({
      messages,
      unreadCount: messages.filter(({ isRead }) => !isRead).length,
    }),
    'POST /inbox/read': () => {
      messages = messages.map((message) => ({ ...message, isRead: true }));
    },
    'GET /feed': () => createFeed(state, blockedUserIds),
    'GET /blocks': () => ({ users: CODERS.filter(({ userId }) => blockedUserIds.has(userId)) }),
    'PUT /blocks/{userId}': ({ params }) => {
      blockedUserIds.add(params.userId);
    },
    'DELETE /blocks/{userId}': ({ params }) => {
      blockedUserIds.delete(params.userId);
    },
    'POST /reports': () => {},
  };
}

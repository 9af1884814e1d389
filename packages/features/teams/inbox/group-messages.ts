import type { TeamMessage } from '@/packages/api/types';

const MAX_GROUP_SPAN_MS = 60 * 60_000;

export interface MessageGroup {
  /** The group's newest message. */
  message: TeamMessage;
  count: number;
}

function isRepetition(newer: TeamMessage, older: TeamMessage): boolean {
  return (
    newer.fromUserId === older.fromUserId &&
    newer.teamId === older.teamId &&
    newer.kind === older.kind &&
    Date.parse(newer.at) - Date.parse(older.at) <= MAX_GROUP_SPAN_MS
  );
}

/** Merges consecutive messages of one sender, team, kind and hour. `messages` are newest first. */
export function groupMessages(messages: TeamMessage[]): MessageGroup[] {
  const groups: MessageGroup[] = [];
  for (const message of messages) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isRepetition(lastGroup.message, message)) lastGroup.count += 1;
    else groups.push({ message, count: 1 });
  }
  return groups;
}

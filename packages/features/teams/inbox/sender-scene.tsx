import type { ReactNode } from 'react';

import { useSeason } from '@/packages/api/queries/garden';
import type { TeamMessage } from '@/packages/api/types';
import { GroupScene } from '@/packages/sprites/group-scene';

import { MESSAGE_GLYPHS } from '../messages/message-symbols';
import { useRecentMessages } from '../messages/use-recent-messages';

const MAX_SENDER_COUNT = 3;

/** The latest senders' slimes. Each hops when the user sends kudos back. */
export function SenderScene({ messages }: { messages: TeamMessage[] }): ReactNode {
  const season = useSeason();
  const getRecentMessages = useRecentMessages();
  const senderIds = messages.map(({ fromUserId }) => fromUserId);
  const members = messages
    .filter(({ fromUserId }, index) => senderIds.indexOf(fromUserId) === index)
    .slice(0, MAX_SENDER_COUNT)
    .map(({ fromUserId, fromSlime, kind }) => ({
      id: fromUserId,
      slime: fromSlime,
      emote: MESSAGE_GLYPHS[kind],
      hopCount: getRecentMessages(fromUserId).length,
    }));

  if (members.length === 0) return null;
  return <GroupScene season={season} skyPhase="dawn" members={members} />;
}

import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { OutgoingMessage } from '@/packages/api/queries/team-messages';

import { MessageButton } from '../messages/message-button';
import { PendingMessages } from '../messages/pending-messages';

import type { MessageGroup } from './group-messages';
import { MessageSummary } from './message-summary';

interface InboxRowProps {
  group: MessageGroup;
  /** The team for a reply. Undefined once the user has left the message's team. */
  replyTeamId: string | undefined;
  /** The recent messages addressed to the sender. */
  outgoingMessages: OutgoingMessage[];
  onPress: () => void;
}

export function InboxRow({
  group,
  replyTeamId,
  outgoingMessages,
  onPress,
}: InboxRowProps): ReactNode {
  const { fromUserId: userId, fromDisplayName: displayName } = group.message;

  return (
    <View className="py-1">
      <View className="flex-row items-center gap-2">
        <Pressable role="button" onPress={onPress} className="flex-1 active:opacity-60">
          <MessageSummary group={group} />
        </Pressable>
        {replyTeamId !== undefined && (
          <MessageButton
            kind="kudos"
            teamId={replyTeamId}
            recipient={{ userId, displayName }}
            outgoingMessages={outgoingMessages}
          />
        )}
      </View>
      <PendingMessages messages={outgoingMessages} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { OutgoingMessage } from '@/packages/api/queries/team-messages';
import { Card } from '@/packages/components/ui/card';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { useNow } from '@/packages/lib/use-now';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';
import { Sprite } from '@/packages/sprites/sprite';

import { MessageButton } from '../messages/message-button';
import { MESSAGE_GLYPHS } from '../messages/message-symbols';
import { PendingMessages } from '../messages/pending-messages';

import type { MessageGroup } from './group-messages';

interface InboxRowProps {
  group: MessageGroup;
  isNew: boolean;
  /** The team for a reply. Undefined once the user has left the message's team. */
  replyTeamId: string | undefined;
  /** The recent messages addressed to the sender. */
  outgoingMessages: OutgoingMessage[];
  onPress: () => void;
}

export function InboxRow({
  group,
  isNew,
  replyTeamId,
  outgoingMessages,
  onPress,
}: InboxRowProps): ReactNode {
  const { fromUserId: userId, fromDisplayName: displayName } = group.message;

  return (
    <Card className={`mb-2 py-1 pl-2 pr-3 ${isNew ? 'bg-success-tint' : ''}`}>
      <View className="flex-row items-center gap-2">
        <Pressable role="button" onPress={onPress} className="flex-1 active:opacity-60">
          <MessageSummary group={group} isNew={isNew} />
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
    </Card>
  );
}

interface MessageSummaryProps {
  group: MessageGroup;
  isNew?: boolean;
}

export function MessageSummary({
  group: { message, count },
  isNew,
}: MessageSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const nowMs = useNow(60_000);
  const titleKey =
    count > 1 && message.kind === 'kudos'
      ? 'teams.kudos.receivedSeveral'
      : (`teams.${message.kind}.received` as const);

  return (
    <View className="flex-row items-center gap-2.5">
      <View className="pb-2">
        <SlimeAvatar slime={message.fromSlime} scale={1.5} />
        <View className="absolute bottom-1.5 right-0">
          <Sprite name={MESSAGE_GLYPHS[message.kind]} scale={1.5} />
        </View>
      </View>
      <View className="flex-1 gap-0.5 py-2.5">
        <Text variant="label">{t(titleKey, { name: message.fromDisplayName, value: count })}</Text>
        <Text variant="caption">
          {isNew && (
            <Text variant="caption" className="font-bold text-success">
              {t('teams.inbox.new')} ·{' '}
            </Text>
          )}
          {[formatTimeAgo(message.at, nowMs), message.teamName].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

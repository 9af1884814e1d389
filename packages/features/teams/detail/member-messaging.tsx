import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { teamMessageKindValues, type TeamMember, type TeamMessageKind } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';

import { MESSAGE_ICONS } from '../messages/message-symbols';
import { useMessageAction } from '../messages/use-message-action';
import { useRecentMessages } from '../messages/use-recent-messages';

interface MemberMessagingProps {
  teamId: string;
  recipient: TeamMember;
  onSent: () => void;
}

/** Labeled kudos and nudge buttons, over the reasons why either is unavailable. */
export function MemberMessaging({ teamId, recipient, onSent }: MemberMessagingProps): ReactNode {
  const { t } = useTranslation();
  const getRecentMessages = useRecentMessages();
  const options = { teamId, recipient, outgoingMessages: getRecentMessages(recipient.userId) };
  const actions = {
    kudos: useMessageAction({ ...options, kind: 'kudos' }),
    nudge: useMessageAction({ ...options, kind: 'nudge' }),
  };
  // A block is the reason for both kinds.
  const reasons = new Set(
    Object.values(actions).flatMap((action) => action.unavailableReason ?? []),
  );

  function sendMessage(kind: TeamMessageKind): void {
    actions[kind].sendMessage();
    onSent();
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {teamMessageKindValues.map((kind) => (
          <Button
            key={kind}
            variant={kind === 'kudos' ? 'primary' : 'secondary'}
            className="grow px-3"
            icon={MESSAGE_ICONS[kind]}
            label={t(`teams.${kind}.send`)}
            isDisabled={actions[kind].unavailableReason !== undefined}
            onPress={() => sendMessage(kind)}
          />
        ))}
      </View>
      {[...reasons].map((reason) => (
        <Text key={reason} variant="caption" className="text-center">
          {reason}
        </Text>
      ))}
    </View>
  );
}

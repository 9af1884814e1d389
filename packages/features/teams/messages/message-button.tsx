import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useSendTeamMessage, type OutgoingMessage } from '@/packages/api/queries/team-messages';
import type { TeamMessageKind } from '@/packages/api/types';
import { useShowToast } from '@/packages/components/toast';
import { Icon } from '@/packages/components/ui/icon';
import { playImpactHaptic } from '@/packages/platform/haptics';

import { getUnavailableReason, type Recipient } from './message-availability';
import { MESSAGE_ICONS } from './message-symbols';

interface MessageButtonProps {
  kind: TeamMessageKind;
  teamId: string;
  recipient: Recipient;
  /** The recent messages addressed to `recipient`. */
  outgoingMessages: OutgoingMessage[];
}

/** Sends a kudos or nudge. When that is unavailable it stays pressable, and shows the reason. */
export function MessageButton({
  kind,
  teamId,
  recipient,
  outgoingMessages,
}: MessageButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const sendMessage = useSendTeamMessage();
  const reasonCode = getUnavailableReason(kind, recipient, outgoingMessages);
  const reason = reasonCode && t(`errors.${reasonCode}`);
  const isSent =
    reasonCode === 'already_nudged' || outgoingMessages.some((message) => message.kind === kind);

  function handlePress(): void {
    if (reason) return showToast(reason, 'info');
    playImpactHaptic();
    const { userId: toUserId, displayName: toDisplayName } = recipient;
    sendMessage.mutate({ id: randomUUID(), kind, teamId, toUserId, toDisplayName });
  }

  return (
    <Pressable
      role="button"
      aria-label={t(`teams.${kind}.action`, { name: recipient.displayName })}
      accessibilityHint={reason}
      onPress={handlePress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${reason ? 'bg-track opacity-50' : 'bg-primary-tint'}`}
    >
      <Icon
        name={isSent ? MESSAGE_ICONS[kind] : `${MESSAGE_ICONS[kind]}-outline`}
        size={22}
        color={reason ? 'muted' : 'primary'}
      />
    </Pressable>
  );
}

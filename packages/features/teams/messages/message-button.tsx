import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useShowToast } from '@/packages/components/toast';
import { Icon } from '@/packages/components/ui/icon';
import { playImpactHaptic } from '@/packages/platform/haptics';

import { MESSAGE_ICONS } from './message-symbols';
import { useMessageAction, type MessageOptions } from './use-message-action';

/** Sends a kudos or nudge. When that is unavailable it stays pressable, and shows the reason. */
export function MessageButton(props: MessageOptions): ReactNode {
  const { kind, recipient } = props;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { unavailableReason, isSent, sendMessage } = useMessageAction(props);

  function handlePress(): void {
    if (unavailableReason) return showToast(unavailableReason, 'info');
    playImpactHaptic();
    sendMessage();
  }

  return (
    <Pressable
      role="button"
      aria-label={t(`teams.${kind}.action`, { name: recipient.displayName })}
      accessibilityHint={unavailableReason}
      onPress={handlePress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${unavailableReason ? 'bg-track opacity-50' : 'bg-primary-tint'}`}
    >
      <Icon
        name={isSent ? MESSAGE_ICONS[kind] : `${MESSAGE_ICONS[kind]}-outline`}
        size={22}
        color={unavailableReason ? 'muted' : 'primary'}
      />
    </Pressable>
  );
}

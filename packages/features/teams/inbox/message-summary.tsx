import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';
import { useNow } from '@/packages/lib/use-now';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';
import { Sprite } from '@/packages/sprites/sprite';

import { MESSAGE_GLYPHS } from '../messages/message-symbols';

import type { MessageGroup } from './group-messages';

export function MessageSummary({ group: { message, count } }: { group: MessageGroup }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const nowMs = useNow(60_000);
  const isCompactWidth = useIsCompactWidth();
  const titleKey =
    count > 1 && message.kind === 'kudos'
      ? 'teams.kudos.receivedSeveral'
      : (`teams.${message.kind}.received` as const);

  return (
    <View className="flex-row items-center gap-2.5">
      {!isCompactWidth && (
        <View className="pb-2">
          <SlimeAvatar slime={message.fromSlime} scale={1.5} />
          <View className="absolute bottom-1.5 right-0">
            <Sprite name={MESSAGE_GLYPHS[message.kind]} scale={1.5} />
          </View>
        </View>
      )}
      <View className="flex-1 gap-0.5 py-2">
        <Text variant="label">{t(titleKey, { name: message.fromDisplayName, value: count })}</Text>
        <Text variant="caption" numberOfLines={isCompactWidth ? 3 : 1}>
          {[formatTimeAgo(message.at, nowMs), message.teamName].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeamMessage } from '@/packages/api/types';
import { Card } from '@/packages/components/ui/card';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';
import { Sprite } from '@/packages/sprites/sprite';

import { MESSAGE_GLYPHS } from '../messages/message-symbols';

interface InboxRowProps {
  message: TeamMessage;
  isNew: boolean;
  now: number;
}

export function InboxRow({ message, isNew, now }: InboxRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();

  return (
    <Card
      accessible
      className={`mb-2 flex-row items-center gap-3 py-1 pl-1.5 ${isNew ? 'bg-success-tint' : ''}`}
    >
      <View className="pb-3">
        <SlimeAvatar slime={message.fromSlime} scale={2} />
        <View className="absolute bottom-2 right-0">
          <Sprite name={MESSAGE_GLYPHS[message.kind]} scale={2} />
        </View>
      </View>
      <View className="flex-1 gap-0.5 py-2">
        <Text variant="label">
          {t(`teams.${message.kind}.received`, { name: message.fromDisplayName })}
        </Text>
        {message.teamName !== undefined && (
          <Text variant="caption" numberOfLines={1}>
            {message.teamName}
          </Text>
        )}
        <Text variant="caption">
          {isNew && (
            <Text variant="caption" className="font-bold text-success">
              {t('teams.inbox.new')} ·{' '}
            </Text>
          )}
          {formatTimeAgo(message.at, now)}
        </Text>
      </View>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '@/packages/api/queries/user';
import type { FeedEntry } from '@/packages/api/types';
import { Chip } from '@/packages/components/ui/chip';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { getCountryName } from '@/packages/lib/countries';
import { useFormatters } from '@/packages/lib/formatters';
import { TOOL_NAMES } from '@/packages/lib/tool-names';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';

export function FeedRow({ entry }: { entry: FeedEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const user = useUser();
  const countryName = entry.countryCode && getCountryName(entry.countryCode, user.locale);

  return (
    <View className="flex-1 flex-row items-center gap-2 py-1.5">
      <View className="pb-2">
        <SlimeAvatar slime={entry.slime} scale={1.5} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View className="grow basis-2/5">
          <View className="flex-row items-center gap-1.5">
            <Text variant="label" numberOfLines={1} className="shrink">
              {entry.displayName}
            </Text>
            {entry.userId === user.id && <Chip label={t('feed.you')} />}
          </View>
          <Text variant="caption">
            {[TOOL_NAMES[entry.tool], countryName].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <PixelText>{formatDuration(entry.minutes)}</PixelText>
      </View>
    </View>
  );
}

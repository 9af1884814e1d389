import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/packages/components/ui/text';
import { Sprite } from '@/packages/sprites/sprite';

const BENEFITS = [
  { name: 'history', sprite: 'glyph/clock' },
  { name: 'teams', sprite: 'glyph/heart' },
  { name: 'cards', sprite: 'glyph/star' },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      {BENEFITS.map(({ name, sprite }) => (
        <View key={name} accessible className="flex-row items-center gap-3">
          <View className="w-8 items-center">
            <Sprite name={sprite} />
          </View>
          <View className="flex-1">
            <Text variant="label">{t(`paywall.benefits.${name}.title`)}</Text>
            <Text variant="caption">{t(`paywall.benefits.${name}.description`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGarden } from '@/packages/api/queries/garden';
import { Card } from '@/packages/components/ui/card';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Section } from '@/packages/components/ui/section';
import { Text } from '@/packages/components/ui/text';
import { Sprite } from '@/packages/sprites/sprite';

import { ENERGY_SOURCE_SPRITES } from '../energy-source-sprites';

/** What each kind of activity earns. Renders nothing until the garden has loaded. */
export function EnergyRates(): ReactNode {
  const { t } = useTranslation();
  const { data: garden } = useGarden();
  if (!garden) return null;

  return (
    <Section title={t('garden.energy.ratesTitle')}>
      <View className="-m-1 flex-row flex-wrap">
        {garden.energyToday.sources.map(({ kind, unitCount, unitEnergy }) => (
          <View key={kind} className="w-1/2 p-1">
            <Card accessible className="grow px-3.5 py-3">
              <View className="flex-row items-center gap-1.5">
                <Sprite name={ENERGY_SOURCE_SPRITES[kind]} scale={2} />
                <PixelText className="text-warning">+{unitEnergy}</PixelText>
              </View>
              <Text variant="caption">{t(`garden.energy.units.${kind}`, { unitCount })}</Text>
            </Card>
          </View>
        ))}
      </View>
    </Section>
  );
}

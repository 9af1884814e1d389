import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Garden } from '@/packages/api/types';
import { ProgressBar } from '@/packages/components/ui/progress-bar';
import { StatRow, StatTile } from '@/packages/components/ui/stat-tile';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';

import { SpriteAnimation } from '../scene/scene-sprite';

import { DetailsHeader } from './details-header';

interface SlimeDetailsProps {
  garden: Garden;
  onClose: () => void;
}

export function SlimeDetails({ garden, onClose }: SlimeDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { sproutLevel, plantCount, nextSproutPlantCount, seedCount, harvestCount } = garden;
  const creatureCount = garden.creatures.reduce((total, { count }) => total + count, 0);

  return (
    <>
      <DetailsHeader
        title={t('garden.sprout.level', { level: sproutLevel })}
        subtitle={
          nextSproutPlantCount
            ? t('garden.sprout.remaining', { count: nextSproutPlantCount - plantCount })
            : t('garden.sprout.fullyGrown')
        }
        onClose={onClose}
      />
      <ProgressBar fraction={nextSproutPlantCount ? plantCount / nextSproutPlantCount : 1} />
      <StatRow>
        <StatTile
          value={formatNumber(plantCount)}
          label={t('garden.slime.plants', { count: plantCount })}
        />
        <StatTile
          value={formatNumber(seedCount)}
          label={t('garden.slime.seeds', { count: seedCount })}
        />
        <StatTile
          value={formatNumber(harvestCount)}
          label={t('garden.slime.harvests', { count: harvestCount })}
        />
      </StatRow>
      <View className="flex-row items-center gap-2">
        <SpriteAnimation name="creature/butterfly-0" frameDuration={2} />
        <Text variant="caption" className="flex-1">
          {creatureCount > 0
            ? t('garden.slime.creatures', { count: creatureCount })
            : t('garden.slime.noCreatures')}
        </Text>
      </View>
    </>
  );
}

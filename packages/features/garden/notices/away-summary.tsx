import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  gardenActionKindValues,
  type GardenActionKind,
  type TickSummary,
} from '@/packages/api/types';
import { Chip } from '@/packages/components/ui/chip';
import type { IconName } from '@/packages/components/ui/icon';

import { DetailsHeader } from '../panel/details-header';

const ACTION_ICONS: Record<GardenActionKind, IconName> = {
  plant: 'leaf',
  water: 'water',
  prune: 'cut',
  harvest: 'basket',
  build: 'hammer',
};

interface AwaySummaryProps {
  summary: TickSummary;
  onClose: () => void;
}

export function AwaySummary({ summary, onClose }: AwaySummaryProps): ReactNode {
  const { t } = useTranslation();
  const { energyEarned, energySpent, actionCounts } = summary;

  return (
    <>
      <DetailsHeader
        title={t('garden.away.title')}
        subtitle={t('garden.away.energy', { energyEarned, energySpent })}
        onClose={onClose}
      />
      <View className="flex-row flex-wrap gap-1.5">
        {gardenActionKindValues
          .filter((kind) => actionCounts[kind] > 0)
          .map((kind) => (
            <Chip
              key={kind}
              tone="success"
              icon={ACTION_ICONS[kind]}
              label={t(`garden.away.${kind}`, { total: actionCounts[kind] })}
            />
          ))}
      </View>
    </>
  );
}

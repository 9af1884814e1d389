import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  gardenActionKindValues,
  type GardenActionKind,
  type TickSummary,
} from '@/packages/api/types';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';

import { DetailsHeader } from '../panel/details-header';
import { SpriteAnimation } from '../scene/scene-sprite';

function ActionCount({ kind, count }: { kind: GardenActionKind; count: number }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const value = useFormatters().formatNumber(count);
  const label = t(`garden.away.actions.${kind}`);

  return (
    <View accessible role="img" aria-label={`${value} ${label}`} className="grow">
      <View className="min-h-7 flex-row items-center gap-1">
        {!isCompact && <SpriteAnimation name={`equipment/${kind}`} scale={2} frameDuration={4} />}
        <PixelText>{value}</PixelText>
      </View>
      <Text variant="footnote">{label}</Text>
    </View>
  );
}

interface AwaySummaryProps {
  summary: TickSummary;
  onClose: () => void;
}

export function AwaySummary({ summary, onClose }: AwaySummaryProps): ReactNode {
  const { t } = useTranslation();
  const { energyEarned, energySpent, actionCounts } = summary;
  const actionKinds = gardenActionKindValues.filter((kind) => actionCounts[kind] > 0);

  return (
    <>
      <DetailsHeader
        title={t('garden.away.title')}
        subtitle={t('garden.away.energy', { energyEarned, energySpent })}
        onClose={onClose}
      />
      {actionKinds.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2.5 gap-y-1">
          {actionKinds.map((kind) => (
            <ActionCount key={kind} kind={kind} count={actionCounts[kind]} />
          ))}
        </View>
      )}
    </>
  );
}

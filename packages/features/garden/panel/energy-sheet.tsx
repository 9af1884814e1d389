import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EnergySource, Garden } from '@/packages/api/types';
import { Card } from '@/packages/components/ui/card';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { ProgressBar } from '@/packages/components/ui/progress-bar';
import { Sheet } from '@/packages/components/ui/sheet';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';
import { Sprite } from '@/packages/sprites/sprite';

import { ENERGY_SOURCE_SPRITES } from '../energy-source-sprites';

function SourceRow({ source }: { source: EnergySource }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isCompactWidth = useIsCompactWidth();
  const { kind, count, energy, unitCount, unitEnergy, dailyCap } = source;
  const unit = t(`garden.energy.units.${kind}`, { unitCount });
  const rate = t('garden.energy.rate', { unitEnergy, unit });

  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3">
      {!isCompactWidth && (
        <View className="w-9 items-center">
          <Sprite name={ENERGY_SOURCE_SPRITES[kind]} />
        </View>
      )}
      <View className={isCompactWidth ? 'w-full' : 'flex-1'}>
        <Text variant="label">{t(`garden.energy.sources.${kind}`, { count })}</Text>
        <Text variant="caption">
          {dailyCap === undefined ? rate : t('garden.energy.cappedRate', { rate, dailyCap })}
        </Text>
      </View>
      <PixelText className={energy > 0 ? 'text-warning' : 'text-muted'}>
        +{formatNumber(energy)}
      </PixelText>
    </View>
  );
}

interface EnergySheetProps {
  garden: Garden;
  onClose: () => void;
}

export function EnergySheet({ garden, onClose }: EnergySheetProps): ReactNode {
  const { t } = useTranslation();
  const { energy, nextActionKind, nextActionCost, energyToday } = garden;

  return (
    <Sheet title={t('garden.energy.title')} onClose={onClose}>
      <Card className="gap-4">
        {energyToday.sources.map((source) => (
          <SourceRow key={source.kind} source={source} />
        ))}
      </Card>
      {energy < nextActionCost && (
        <Card className="gap-2">
          <Text variant="label">{t(`garden.energy.savingFor.${nextActionKind}`)}</Text>
          <ProgressBar fraction={energy / nextActionCost} />
          <Text variant="caption">{t('garden.energy.balance', { energy, nextActionCost })}</Text>
        </Card>
      )}
      <Text variant="caption" className="px-1">
        {t('garden.energy.explanation')}
      </Text>
    </Sheet>
  );
}

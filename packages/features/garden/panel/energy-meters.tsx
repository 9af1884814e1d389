import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/packages/components/ui/icon';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { Sprite } from '@/packages/sprites/sprite';

interface EnergyBarProps {
  spent: number;
  unspent: number;
}

function EnergyBar({ spent, unspent }: EnergyBarProps): ReactNode {
  return (
    <View className="h-3 grow flex-row gap-0.5 overflow-hidden rounded-full bg-track">
      {spent > 0 && <View className="min-w-2 bg-success-fill" style={{ flex: spent }} />}
      {unspent > 0 && <View className="min-w-2 bg-warning-fill" style={{ flex: unspent }} />}
    </View>
  );
}

function LegendEntry({ label, colorClass }: { label: string; colorClass: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-sm ${colorClass}`} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

interface EnergyMeterProps extends EnergyBarProps {
  earned: number;
  caption: string;
}

export function EnergyMeter({ earned, spent, unspent, caption }: EnergyMeterProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Sprite name="glyph/bolt" />
        <PixelText size="display">{formatNumber(earned)}</PixelText>
        <Text className="flex-1 pt-2 text-muted">{caption}</Text>
        <Icon name="information-circle-outline" size={22} color="primary" />
      </View>
      {earned === 0 ? (
        <Text variant="caption">{t('garden.energy.noneYet')}</Text>
      ) : (
        <>
          <EnergyBar spent={spent} unspent={unspent} />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <LegendEntry label={t('garden.energy.spent', { spent })} colorClass="bg-success-fill" />
            <LegendEntry
              label={t('garden.energy.unspent', { unspent })}
              colorClass="bg-warning-fill"
            />
          </View>
        </>
      )}
    </View>
  );
}

export function CompactEnergyMeter({
  earned,
  spent,
  unspent,
  caption,
}: EnergyMeterProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <>
      <View className="flex-row items-center gap-1.5">
        <Sprite name="glyph/bolt" scale={2} />
        <PixelText size="large">{formatNumber(earned)}</PixelText>
        <EnergyBar spent={spent} unspent={unspent} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="footnote" maxFontSizeMultiplier={1.6} className="font-semibold text-primary">
          {caption}
        </Text>
        {earned > 0 && (
          <Text variant="footnote" maxFontSizeMultiplier={1.6}>
            {t('garden.energy.unspent', { unspent })}
          </Text>
        )}
      </View>
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useActivity, useToday } from '@/packages/api/queries/activity';
import type { Garden } from '@/packages/api/types';
import { Icon } from '@/packages/components/ui/icon';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { Sprite } from '@/packages/sprites/sprite';

import { EnergySheet } from './energy-sheet';

function LegendEntry({ label, colorClass }: { label: string; colorClass: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-sm ${colorClass}`} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

/** Offline after midnight, the cached figure belongs to an earlier date. */
function useEnergyCaption(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const cachedDate = useActivity().data?.today.date ?? today;
  if (cachedDate === today) return t('garden.energy.today');
  return t('garden.energy.onDate', { date: formatDate(cachedDate, 'monthDay') });
}

/** Today's energy and how much of it is spent. A tap lists its sources. */
export function EnergySummary({ garden }: { garden: Garden }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const caption = useEnergyCaption();
  const { earned, spent } = garden.energyToday;
  const unspent = earned - spent;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('garden.energy.label', { caption, earned, spent, unspent })}
        onPress={() => setIsSheetOpen(true)}
        className="gap-1 active:opacity-70"
      >
        <View className="flex-row items-center gap-2">
          <Sprite name="glyph/bolt" />
          <PixelText size="display">{formatNumber(earned)}</PixelText>
          <Text className="flex-1 pt-2 text-muted">{caption}</Text>
          <Icon name="information-circle-outline" size={22} color="primary" />
        </View>
        {earned > 0 && (
          <>
            <View className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
              {spent > 0 && <View className="min-w-2 bg-success-fill" style={{ flex: spent }} />}
              {unspent > 0 && (
                <View className="min-w-2 bg-warning-fill" style={{ flex: unspent }} />
              )}
            </View>
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <LegendEntry
                label={t('garden.energy.spent', { spent })}
                colorClass="bg-success-fill"
              />
              <LegendEntry
                label={t('garden.energy.unspent', { unspent })}
                colorClass="bg-warning-fill"
              />
            </View>
          </>
        )}
        {earned === 0 && <Text variant="caption">{t('garden.energy.noneYet')}</Text>}
      </Pressable>
      {isSheetOpen && <EnergySheet garden={garden} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

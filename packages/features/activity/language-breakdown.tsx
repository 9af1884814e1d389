import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PeriodTotals } from '@/packages/api/types';
import { Text } from '@/packages/components/ui/text';
import { ValueRow } from '@/packages/components/value-row';

import { BreakdownCard } from './breakdown-card';
import { getLanguageColor } from './language-colors';
import { rankCounts, type RankedCount } from './rank-counts';

function formatPercentage(fraction: number): string {
  const percentage = Math.round(fraction * 100);
  return percentage === 0 ? '<1%' : `${percentage}%`;
}

/** A stacked bar above its legend, which lists the segments in the same order. */
export function LanguageBreakdown({ totals }: { totals: PeriodTotals }): ReactNode {
  const { t } = useTranslation();
  const languages = rankCounts(totals.byLanguage);

  return (
    <BreakdownCard
      title={t('activity.breakdown.languages')}
      chart={<StackedBar languages={languages} />}
      rows={languages}
      renderRow={(language) => <LegendRow key={language.name} {...language} />}
    />
  );
}

function StackedBar({ languages }: { languages: RankedCount[] }): ReactNode {
  return (
    <View className="h-4 flex-row gap-0.5 overflow-hidden rounded-full">
      {languages.map(({ name, count }) => (
        <View key={name} style={{ flex: count, backgroundColor: getLanguageColor(name) }} />
      ))}
    </View>
  );
}

function LegendRow({ name, count, fraction }: RankedCount): ReactNode {
  const { t } = useTranslation();
  const figures = (
    <View className="flex-row items-center gap-2.5">
      <Text variant="caption">{t('activity.edits', { count })}</Text>
      <Text variant="label" className="min-w-9 text-right">
        {formatPercentage(fraction)}
      </Text>
    </View>
  );

  return (
    <View accessible>
      <ValueRow value={figures}>
        <View className="flex-row items-center gap-2">
          <View
            className="h-3 w-3 rounded-full"
            style={{ backgroundColor: getLanguageColor(name) }}
          />
          <Text className="flex-1">{name}</Text>
        </View>
      </ValueRow>
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CountsByName } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';

import { BreakdownCard } from './breakdown-card';
import { rankCounts, type RankedCount } from './rank-counts';

const RANK_CLASSES = ['bg-success-fill', 'bg-success-fill/60', 'bg-success-fill/30', 'bg-muted/60'];
const COLLAPSED_ROW_COUNT = RANK_CLASSES.length;

function getRankClass(index: number): string {
  return RANK_CLASSES.at(index) ?? 'bg-border';
}

interface BreakdownChartProps {
  title: string;
  counts: CountsByName;
  formatCount: (count: number) => string;
}

/** A stacked bar above its legend, which lists the segments in the same order. */
export function BreakdownChart({ title, counts, formatCount }: BreakdownChartProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = rankCounts(counts);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const extraCount = rows.length - COLLAPSED_ROW_COUNT;

  if (rows.length === 0) return null;
  return (
    <BreakdownCard title={title}>
      <StackedBar rows={rows} />
      {visibleRows.map((row, index) => (
        <LegendRow key={row.name} row={row} index={index} value={formatCount(row.count)} />
      ))}
      {extraCount > 0 && (
        <Button
          variant="ghost"
          size="compact"
          className="-mb-3 -mt-1"
          label={t(isExpanded ? 'activity.breakdown.less' : 'activity.breakdown.more', {
            count: extraCount,
          })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </BreakdownCard>
  );
}

/** The rows beyond `COLLAPSED_ROW_COUNT` share the last segment. */
function StackedBar({ rows }: { rows: RankedCount[] }): ReactNode {
  const segments = rows.slice(0, COLLAPSED_ROW_COUNT).map(({ count }) => count);
  const remainder = rows.slice(COLLAPSED_ROW_COUNT).reduce((sum, { count }) => sum + count, 0);
  if (remainder > 0) segments.push(remainder);

  return (
    <View aria-hidden className="mb-1 h-5 flex-row gap-[3px]">
      {segments.map((count, index) => (
        <View
          key={index}
          className={`min-w-1.5 rounded-md ${getRankClass(index)}`}
          style={{ flex: count }}
        />
      ))}
    </View>
  );
}

interface LegendRowProps {
  row: RankedCount;
  index: number;
  value: string;
}

function LegendRow({ row, index, value }: LegendRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-2">
      <View className={`h-3 w-3 rounded ${getRankClass(index)}`} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text numberOfLines={1} ellipsizeMode="middle" className="max-w-full">
          {row.name || t('activity.breakdown.other')}
        </Text>
        <Text variant="caption">{value}</Text>
      </View>
      <PixelText size="small" className="min-w-9 text-right">
        {Math.round(row.fraction * 100)}%
      </PixelText>
    </View>
  );
}

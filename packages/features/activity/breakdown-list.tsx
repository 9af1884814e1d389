import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CountsByName } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { ProgressBar } from '@/packages/components/ui/progress-bar';
import { Text } from '@/packages/components/ui/text';

import { rankCounts } from './rank-counts';

const COLLAPSED_ROW_COUNT = 4;

interface BreakdownListProps {
  title: string;
  counts: CountsByName;
  /** Replaces the names that are identifiers. */
  displayNames?: Map<string, string>;
  formatCount: (count: number) => string;
}

export function BreakdownList({
  title,
  counts,
  displayNames,
  formatCount,
}: BreakdownListProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = rankCounts(counts);
  const extraCount = rows.length - COLLAPSED_ROW_COUNT;

  if (rows.length === 0) return null;
  return (
    <View role="group" aria-label={title} className="gap-2.5">
      <Text role="heading" variant="caption" className="font-semibold">
        {title}
      </Text>
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(({ name, count, fraction }) => (
        <View key={name} accessible className="gap-1.5">
          <View className="flex-row items-center gap-3">
            <Text variant="label" numberOfLines={1} className="flex-1 font-medium">
              {displayNames?.get(name) ?? (name || t('activity.breakdown.other'))}
            </Text>
            <Text variant="caption">{formatCount(count)}</Text>
          </View>
          <ProgressBar fraction={fraction} />
        </View>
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
    </View>
  );
}

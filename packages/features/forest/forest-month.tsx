import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/packages/api/queries/user';
import type { Forest } from '@/packages/api/types';
import { LockedHistoryCard } from '@/packages/components/locked-history-card';
import { Banner } from '@/packages/components/ui/banner';
import { StatRow, StatTile } from '@/packages/components/ui/stat-tile';
import { getMonth } from '@/packages/lib/calendar-dates';
import { useFormatters } from '@/packages/lib/formatters';

import { ForestGrid } from './forest-grid';
import { SpeciesList } from './species-list';

export function ForestMonth({ forest, today }: { forest: Forest; today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const { hasActivity } = useUser();
  const treeCount = forest.trees.length;
  const lockedCount = forest.lockedDates.length;

  return (
    <>
      <LockedHistoryCard dayCount={lockedCount} />
      {/* Before the first activity, the screen shows the setup step instead. */}
      {hasActivity && treeCount + lockedCount === 0 && (
        <Banner
          tone="success"
          icon="leaf-outline"
          message={t(forest.month === getMonth(today) ? 'forest.emptyCurrent' : 'forest.emptyPast')}
        />
      )}
      <ForestGrid forest={forest} today={today} />
      {treeCount > 0 && (
        <>
          <StatRow>
            <StatTile
              value={formatNumber(treeCount)}
              label={t('forest.trees', { count: treeCount })}
            />
            <StatTile value={formatDuration(forest.minutes)} label={t('forest.coded')} />
            <StatTile value={formatDuration(forest.bestDayMinutes)} label={t('forest.bestDay')} />
          </StatRow>
          <SpeciesList trees={forest.trees} />
        </>
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodTotals } from '@/packages/api/types';

import { BreakdownCard } from './breakdown-card';
import { DurationRow } from './duration-row';
import { rankCounts } from './rank-counts';

export function ProjectBreakdown({ totals }: { totals: PeriodTotals }): ReactNode {
  const { t } = useTranslation();
  return (
    <BreakdownCard
      title={t('activity.breakdown.projects')}
      rows={rankCounts(totals.byProject)}
      renderRow={({ name, count }) => (
        <DurationRow
          key={name}
          name={name || t('activity.breakdown.other')}
          minutes={count}
          totalMinutes={totals.minutes}
        />
      )}
    />
  );
}

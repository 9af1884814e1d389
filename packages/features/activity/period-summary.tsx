import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/packages/api/queries/activity';
import type { Activity } from '@/packages/api/types';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Section } from '@/packages/components/ui/section';
import { SegmentedControl } from '@/packages/components/ui/segmented-control';
import { useFormatters } from '@/packages/lib/formatters';

import { TotalsSummary } from './totals-summary';

type Period = 'today' | 'last7Days' | 'last30Days';

export function PeriodSummary({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const [period, setPeriod] = useState<Period>('today');
  const { date } = activity.today;
  const dayLabel = date === useToday() ? t('activity.today') : formatDate(date, 'monthDay');
  const totals = activity[period];

  return (
    <Section
      title={t('activity.summary.title')}
      trailing={
        period !== 'today' && (
          <PixelText className="leading-[22px]">{formatDuration(totals.minutes)}</PixelText>
        )
      }
    >
      <SegmentedControl
        label={t('activity.summary.period')}
        value={period}
        onChange={setPeriod}
        options={[
          { value: 'today', label: dayLabel },
          { value: 'last7Days', label: t('activity.summary.last7Days') },
          { value: 'last30Days', label: t('activity.summary.last30Days') },
        ]}
      />
      <TotalsSummary totals={totals} />
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeamReport } from '@/packages/api/types';
import { GlyphCount } from '@/packages/components/glyph-count';
import { Card } from '@/packages/components/ui/card';
import { Chip } from '@/packages/components/ui/chip';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { formatDateRange } from '@/packages/lib/format-date-range';
import { useFormatters } from '@/packages/lib/formatters';
import type { SpriteName } from '@/packages/sprites/sprite';

import { DayChart } from './day-chart';
import { PodiumScene } from './podium-scene';
import { calculateWeeklyChange, hasPreviousActivity } from './weekly-change';

const CHANGE_STYLES = {
  up: { tone: 'success', icon: 'trending-up' },
  down: { tone: 'neutral', icon: 'trending-down' },
  unchanged: { tone: 'neutral', icon: 'remove' },
} as const;

interface ReportSummaryProps {
  teamId: string;
  report: TeamReport;
  isPartialWeek: boolean;
}

export function ReportSummary({ teamId, report, isPartialWeek }: ReportSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card className="overflow-hidden p-0">
        <PodiumScene teamId={teamId} members={report.members} />
        <View className="gap-4 p-4">
          <TotalMinutes report={report} isPartialWeek={isPartialWeek} />
          <DayChart days={report.days} />
        </View>
      </Card>
      <Card className="flex-row flex-wrap gap-3">
        <MetricCount report={report} metric="commits" glyph="glyph/commit" />
        <MetricCount report={report} metric="testsPassed" glyph="glyph/check" />
      </Card>
      {isPartialWeek && hasPreviousActivity(report) && (
        <Text variant="caption" className="text-center">
          {t('teams.report.partialWeekNote')}
        </Text>
      )}
      <Text role="heading" variant="subheading" className="-mb-1 mt-2">
        {t('teams.report.shares')}
      </Text>
    </>
  );
}

function TotalMinutes({ report, isPartialWeek }: Omit<ReportSummaryProps, 'teamId'>): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const change = calculateWeeklyChange(report);

  return (
    <View className="items-start gap-1">
      <Text variant="label" className="text-muted">
        {formatDateRange(report.days)}
      </Text>
      <PixelText size="display">{formatDuration(report.totals.minutes)}</PixelText>
      {isPartialWeek && report.totals.minutes === 0 && (
        <Text variant="caption">{t('teams.report.emptyWeek')}</Text>
      )}
      {change && (
        <Chip
          {...CHANGE_STYLES[change.direction]}
          label={t(`teams.report.${change.direction}`, { percent: change.percent })}
        />
      )}
    </View>
  );
}

interface MetricCountProps {
  report: TeamReport;
  metric: 'commits' | 'testsPassed';
  glyph: SpriteName;
}

function MetricCount({ report, metric, glyph }: MetricCountProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const value = formatNumber(report.previousTotals[metric]);

  return (
    <GlyphCount
      glyph={glyph}
      count={report.totals[metric]}
      label={t(`teams.report.${metric}`, { count: report.totals[metric] })}
      detail={hasPreviousActivity(report) ? t('teams.report.weekBefore', { value }) : undefined}
    />
  );
}

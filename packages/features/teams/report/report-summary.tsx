import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeamReport } from '@/packages/api/types';
import { Card } from '@/packages/components/ui/card';
import { Chip } from '@/packages/components/ui/chip';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { formatDateRange } from '@/packages/lib/format-date-range';
import { useFormatters } from '@/packages/lib/formatters';
import { Sprite } from '@/packages/sprites/sprite';

import { DayChart } from './day-chart';
import { calculateWeeklyChange } from './weekly-change';

const CHANGE_STYLES = {
  up: { tone: 'success', icon: 'trending-up' },
  down: { tone: 'neutral', icon: 'trending-down' },
  level: { tone: 'neutral', icon: 'remove' },
} as const;

const COUNT_GLYPHS = { commits: 'glyph/commit', testsPassed: 'glyph/check' } as const;

interface ReportSummaryProps {
  report: TeamReport;
  isCurrentWeek: boolean;
}

export function ReportSummary({ report, isCurrentWeek }: ReportSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MinutesCard report={report} />
      <View className="flex-row gap-2">
        <CountTile report={report} metric="commits" />
        <CountTile report={report} metric="testsPassed" />
      </View>
      {isCurrentWeek && <Text variant="caption">{t('teams.report.partialWeekNote')}</Text>}
      <Text role="heading" variant="subheading" className="mt-2">
        {t('teams.report.shares')}
      </Text>
    </>
  );
}

function MinutesCard({ report }: { report: TeamReport }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const change = calculateWeeklyChange(report);

  return (
    <Card className="gap-4">
      <View className="items-start gap-1">
        <Text variant="caption">{formatDateRange(report.days)}</Text>
        <PixelText size="display">{formatDuration(report.totals.minutes)}</PixelText>
        {change && (
          <Chip
            {...CHANGE_STYLES[change.direction]}
            label={t(`teams.report.${change.direction}`, { percent: change.percent })}
          />
        )}
      </View>
      <DayChart days={report.days} />
    </Card>
  );
}

interface CountTileProps {
  report: TeamReport;
  metric: keyof typeof COUNT_GLYPHS;
}

function CountTile({ report, metric }: CountTileProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Card accessible className="flex-1 px-3.5 py-3">
      <View className="flex-row items-center gap-2">
        <Sprite name={COUNT_GLYPHS[metric]} scale={2} />
        <PixelText size="large">{formatNumber(report.totals[metric])}</PixelText>
      </View>
      <Text variant="caption" className="font-semibold text-foreground">
        {t(`teams.report.${metric}`)}
      </Text>
      <Text variant="caption">
        {t('teams.report.weekBefore', { value: formatNumber(report.previousTotals[metric]) })}
      </Text>
    </Card>
  );
}

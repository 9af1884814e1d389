import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PeriodTotals } from '@/packages/api/types';
import { Card } from '@/packages/components/ui/card';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { TOOL_NAMES } from '@/packages/lib/tool-names';
import { Sprite, type SpriteName } from '@/packages/sprites/sprite';

import { BreakdownList } from './breakdown-list';

const TOOL_DISPLAY_NAMES = new Map(Object.entries(TOOL_NAMES));

/** A day's or period's counts, and its breakdown by tool, language and project. */
export function TotalsSummary({ totals }: { totals: PeriodTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { commits, testsPassed, testsFailed, files, edits } = totals;

  return (
    <Card className="gap-5">
      <View className="flex-row flex-wrap gap-3">
        <Count
          glyph="glyph/commit"
          count={commits}
          label={t('activity.commits', { count: commits })}
        />
        <Count
          glyph="glyph/check"
          count={testsPassed + testsFailed}
          label={t('activity.testRuns', { count: testsPassed + testsFailed })}
          detail={t('activity.passed', { count: testsPassed })}
        />
        <Count
          glyph="glyph/file"
          count={files}
          label={t('activity.files', { count: files })}
          detail={t('activity.edits', { count: edits })}
        />
      </View>
      {totals.minutes > 0 && <View className="-my-1 h-px bg-border" />}
      <BreakdownList
        title={t('activity.breakdown.tools')}
        counts={totals.byTool}
        displayNames={TOOL_DISPLAY_NAMES}
        formatCount={formatDuration}
      />
      <BreakdownList
        title={t('activity.breakdown.languages')}
        counts={totals.byLanguage}
        formatCount={(count) => t('activity.edits', { count })}
      />
      <BreakdownList
        title={t('activity.breakdown.projects')}
        counts={totals.byProject}
        formatCount={formatDuration}
      />
    </Card>
  );
}

interface CountProps {
  glyph: SpriteName;
  count: number;
  label: string;
  detail?: string;
}

function Count({ glyph, count, label, detail }: CountProps): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <View accessible className="min-w-[28%] grow">
      <View className="flex-row items-center gap-2">
        <Sprite name={glyph} scale={2} />
        <PixelText size="large">{formatNumber(count)}</PixelText>
      </View>
      <Text variant="caption" className="font-semibold text-foreground">
        {label}
      </Text>
      {detail !== undefined && count > 0 && <Text variant="caption">{detail}</Text>}
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodTotals } from '@/packages/api/types';
import { GlyphCount } from '@/packages/components/glyph-count';
import { GlyphRow } from '@/packages/components/glyph-row';
import { Card } from '@/packages/components/ui/card';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { useFormatters } from '@/packages/lib/formatters';

/** The most digits that the three counts fit side by side in a 320 pt window. */
const MAX_INLINE_DIGIT_COUNT = 8;

/** Commits, test runs and files, side by side or, when they are too long for that, one per row. */
export function CountsCard({ totals }: { totals: PeriodTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { commits, testsPassed, testsFailed, files, edits } = totals;
  const testRunCount = testsPassed + testsFailed;
  const metrics = [
    {
      glyph: 'glyph/commit',
      count: commits,
      label: t('activity.commits', { count: commits }),
      detail: undefined,
    },
    {
      glyph: 'glyph/check',
      count: testRunCount,
      label: t('activity.testRuns', { count: testRunCount }),
      detail: testRunCount > 0 ? t('activity.passed', { count: testsPassed }) : undefined,
    },
    {
      glyph: 'glyph/file',
      count: files,
      label: t('activity.files', { count: files }),
      detail: edits > 0 ? t('activity.edits', { count: edits }) : undefined,
    },
  ] as const;
  const digitCount = metrics.map(({ count }) => count).join('').length;

  if (digitCount > MAX_INLINE_DIGIT_COUNT) {
    return (
      <Card className="gap-3">
        {metrics.map(({ glyph, count, label, detail }) => (
          <GlyphRow key={glyph} glyph={glyph} title={label} description={detail}>
            <PixelText size="large">{formatNumber(count)}</PixelText>
          </GlyphRow>
        ))}
      </Card>
    );
  }
  return (
    <Card className="flex-row flex-wrap gap-3">
      {metrics.map((metric) => (
        <GlyphCount key={metric.glyph} {...metric} />
      ))}
    </Card>
  );
}

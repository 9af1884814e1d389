import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodTotals } from '@/packages/api/types';
import { GlyphCount } from '@/packages/components/glyph-count';
import { Card } from '@/packages/components/ui/card';

import { LanguageBreakdown } from './language-breakdown';
import { ProjectBreakdown } from './project-breakdown';
import { ToolBreakdown } from './tool-breakdown';

/** A day's or period's counts, and its breakdown by tool, language and project. */
export function TotalsSummary({ totals }: { totals: PeriodTotals }): ReactNode {
  const { t } = useTranslation();
  const { commits, testsPassed, testsFailed, files, edits } = totals;
  const testRunCount = testsPassed + testsFailed;

  return (
    <>
      <Card className="flex-row flex-wrap gap-3">
        <GlyphCount
          glyph="glyph/commit"
          count={commits}
          label={t('activity.commits', { count: commits })}
        />
        <GlyphCount
          glyph="glyph/check"
          count={testRunCount}
          label={t('activity.testRuns', { count: testRunCount })}
          detail={testRunCount > 0 ? t('activity.passed', { count: testsPassed }) : undefined}
        />
        <GlyphCount
          glyph="glyph/file"
          count={files}
          label={t('activity.files', { count: files })}
          detail={edits > 0 ? t('activity.edits', { count: edits }) : undefined}
        />
      </Card>
      <ToolBreakdown totals={totals} />
      <LanguageBreakdown totals={totals} />
      <ProjectBreakdown totals={totals} />
    </>
  );
}

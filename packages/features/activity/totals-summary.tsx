import type { ReactNode } from 'react';

import type { PeriodTotals } from '@/packages/api/types';

import { CountsCard } from './counts-card';
import { LanguageBreakdown } from './language-breakdown';
import { ProjectBreakdown } from './project-breakdown';
import { ToolBreakdown } from './tool-breakdown';

/** A day's or period's counts, and its breakdown by tool, language and project. */
export function TotalsSummary({ totals }: { totals: PeriodTotals }): ReactNode {
  return (
    <>
      <CountsCard totals={totals} />
      <ToolBreakdown totals={totals} />
      <LanguageBreakdown totals={totals} />
      <ProjectBreakdown totals={totals} />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toolValues, type PeriodTotals } from '@/packages/api/types';
import { AgentAvatar } from '@/packages/components/agent-avatar';
import { TOOL_NAMES } from '@/packages/lib/tool-names';

import { BreakdownCard } from './breakdown-card';
import { DurationRow } from './duration-row';

/** Each tool's robot and time, the most used first. */
export function ToolBreakdown({ totals }: { totals: PeriodTotals }): ReactNode {
  const { t } = useTranslation();
  const { byTool, minutes } = totals;
  const tools = toolValues.filter((tool) => byTool[tool] > 0).sort((a, b) => byTool[b] - byTool[a]);

  return (
    <BreakdownCard
      title={t('activity.breakdown.tools')}
      rows={tools}
      renderRow={(tool) => (
        <DurationRow
          key={tool}
          leading={<AgentAvatar tool={tool} pose="work" scale={2} />}
          name={TOOL_NAMES[tool]}
          minutes={byTool[tool]}
          totalMinutes={minutes}
        />
      )}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toolValues, type CountsByName } from '@/packages/api/types';
import { AgentAvatar } from '@/packages/components/agent-avatar';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { TOOL_NAMES } from '@/packages/lib/tool-names';

import { BreakdownCard } from './breakdown-card';

/** Each tool's robot and time, the most used first. */
export function ToolBreakdown({ minutesByTool }: { minutesByTool: CountsByName }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const tools = toolValues
    .filter((tool) => minutesByTool[tool] > 0)
    .sort((first, second) => minutesByTool[second] - minutesByTool[first]);

  if (tools.length === 0) return null;
  return (
    <BreakdownCard title={t('activity.breakdown.tools')}>
      <View className="flex-row flex-wrap gap-y-3">
        {tools.map((tool) => (
          <View key={tool} accessible className="min-w-[50%] flex-row items-center gap-2 pr-1">
            <AgentAvatar tool={tool} pose="work" scale={2} />
            <View className="min-w-24">
              <Text variant="caption">{TOOL_NAMES[tool]}</Text>
              <PixelText>{formatDuration(minutesByTool[tool])}</PixelText>
            </View>
          </View>
        ))}
      </View>
    </BreakdownCard>
  );
}

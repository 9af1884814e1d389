import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSeason } from '@/packages/api/queries/garden';
import { useUser } from '@/packages/api/queries/user';
import type { FeedEntry } from '@/packages/api/types';
import { AgentAvatar } from '@/packages/components/agent-avatar';
import { SceneLabel } from '@/packages/components/scene-label';
import { Card } from '@/packages/components/ui/card';
import { Chip } from '@/packages/components/ui/chip';
import { Text } from '@/packages/components/ui/text';
import { getCountryName } from '@/packages/lib/countries';
import { useFormatters } from '@/packages/lib/formatters';
import { TOOL_NAMES } from '@/packages/lib/tool-names';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { Landscape } from '@/packages/sprites/landscape';
import { getSkyPhaseForId } from '@/packages/sprites/sky-phase-for-id';

/** In art pixels. */
const SCENE_HEIGHT = 54;

interface CoderCardProps {
  entry: FeedEntry;
  scale: number;
  isPaused?: boolean;
}

/** A coder's slime beside their agent, with their name, tool, country and session length. */
export const CoderCard = memo(function CoderCard({
  entry,
  scale,
  isPaused,
}: CoderCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const user = useUser();
  const season = useSeason();

  return (
    <Card className="grow overflow-hidden p-0">
      <Landscape
        season={season}
        skyPhase={getSkyPhaseForId(entry.userId)}
        scale={scale}
        height={SCENE_HEIGHT * scale}
      >
        <AnimatedSlime slime={entry.slime} scale={scale} isPaused={isPaused} />
        <AgentAvatar tool={entry.tool} pose="work" scale={scale} />
      </Landscape>
      <View className="px-3 pb-3 pt-2">
        <View className="flex-row items-center gap-1.5">
          <Text variant="label" numberOfLines={2} className="shrink py-[3px]">
            {entry.displayName}
          </Text>
          {entry.userId === user.id && <Chip label={t('feed.you')} />}
        </View>
        <Text variant="caption">{TOOL_NAMES[entry.tool]}</Text>
        {entry.countryCode && (
          <Text variant="caption" numberOfLines={1}>
            {getCountryName(entry.countryCode, user.locale)}
          </Text>
        )}
      </View>
      <SceneLabel text={formatDuration(entry.minutes)} />
    </Card>
  );
});

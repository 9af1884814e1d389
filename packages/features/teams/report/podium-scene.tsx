import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSeason } from '@/packages/api/queries/garden';
import type { TeamReportMember } from '@/packages/api/types';
import { SoilColumn } from '@/packages/components/soil-column';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { Landscape } from '@/packages/sprites/landscape';
import { getSkyPhaseForId } from '@/packages/sprites/sky-phase-for-id';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';

const SCENE_HEIGHT = 174;
/** From left to right. */
const COLUMNS = [
  { rank: 2, height: 54 },
  { rank: 1, height: 72 },
  { rank: 3, height: 42 },
];

interface PodiumSceneProps {
  teamId: string;
  /** Most minutes first. */
  members: TeamReportMember[];
}

/** The three members with the most minutes. It is decorative: the list below names them. */
export function PodiumScene({ teamId, members }: PodiumSceneProps): ReactNode {
  const season = useSeason();
  const isFocused = useIsFocused();
  const activeMembers = members.filter(({ totals }) => totals.minutes > 0);

  return (
    <View aria-hidden>
      <Landscape season={season} skyPhase={getSkyPhaseForId(teamId)} height={SCENE_HEIGHT}>
        {activeMembers.length === 0 &&
          members
            .slice(0, COLUMNS.length)
            .map(({ userId, slime }) => (
              <SlimeAvatar key={userId} slime={{ ...slime, eyes: 'eyes_sleepy' }} />
            ))}
      </Landscape>
      <View className="absolute inset-x-0 bottom-0 flex-row items-end justify-center">
        {COLUMNS.filter(({ rank }) => rank <= activeMembers.length).map(({ rank, height }) => (
          <View key={rank} className="w-[90px] items-center">
            <View className="z-10 -mb-[9px]">
              <AnimatedSlime slime={activeMembers[rank - 1].slime} isPaused={!isFocused} />
            </View>
            <View className="flex-row self-stretch">
              <SoilColumn season={season} height={height} index={rank}>
                <PixelText allowFontScaling={false} className="text-white">
                  {rank}
                </PixelText>
              </SoilColumn>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

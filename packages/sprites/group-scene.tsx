import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Season, Slime } from '@/packages/api/types';
import { mergeClasses } from '@/packages/lib/class-names';

import { AnimatedSlime } from './animated-slime';
import { calculateGroupLayout } from './group-layout';
import { Landscape, type SkyPhase } from './landscape';
import { getSpriteSize, Sprite, type SpriteName } from './sprite';
import { TiledSprite } from './tiled-sprite';

const LANDSCAPE_HEIGHT_POINTS = 156;
// In art pixels.
const ROW_HEIGHT = 17;
const BOTTOM_MARGIN = 4;

export interface GroupMember {
  id: string;
  slime: Slime;
  /** Drawn beside the slime's head. */
  emote?: SpriteName;
  hopCount?: number;
}

interface GroupSceneProps {
  /** The first members stand in front. */
  members: GroupMember[];
  season: Season;
  skyPhase: SkyPhase;
  className?: string;
}

/** Slimes standing together in a landscape. The ground grows with each row. */
export function GroupScene({ members, season, skyPhase, className }: GroupSceneProps): ReactNode {
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const { scale, rowCount, positions } = calculateGroupLayout(members.length, width);

  return (
    <View className={mergeClasses('self-stretch overflow-hidden rounded-3xl', className)}>
      <Landscape
        season={season}
        skyPhase={skyPhase}
        scale={scale}
        height={LANDSCAPE_HEIGHT_POINTS}
      />
      {rowCount > 1 && (
        <TiledSprite
          name={`landscape/ground-${season}-${skyPhase}`}
          scale={scale}
          style={{ height: (rowCount - 1) * ROW_HEIGHT * scale }}
        />
      )}
      {members.map(({ id, slime, emote, hopCount }, index) => (
        <View
          key={id}
          className="absolute"
          style={{
            left: `${positions[index].leftPercent}%`,
            bottom: (BOTTOM_MARGIN + positions[index].rowIndex * ROW_HEIGHT) * scale,
            marginLeft: -getSpriteSize('slime/shadow', scale).width / 2,
            zIndex: rowCount - positions[index].rowIndex,
          }}
        >
          <AnimatedSlime slime={slime} scale={scale} hopCount={hopCount} isPaused={!isFocused} />
          {emote && (
            <Sprite
              name={emote}
              scale={scale}
              style={{ position: 'absolute', right: 3 * scale, top: -6 * scale }}
            />
          )}
        </View>
      ))}
    </View>
  );
}

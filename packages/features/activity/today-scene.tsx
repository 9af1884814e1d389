import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSeason } from '@/packages/api/queries/garden';
import { useUser } from '@/packages/api/queries/user';
import type { ForestTree } from '@/packages/api/types';
import { CardSky } from '@/packages/components/share-card/card-sky';
import { useThemeSkyPhase } from '@/packages/lib/use-theme-sky-phase';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';
import { Sprite } from '@/packages/sprites/sprite';
import { TiledSprite } from '@/packages/sprites/tiled-sprite';
import { TreeSprite } from '@/packages/sprites/tree-sprite';

const GROUND_HEIGHT = 30;
/** At full brightness, the stars look like part of the pixel font's figures. */
const NIGHT_SKY_OPACITY = 0.4;

interface TodaySceneProps {
  /** Absent until the day's first minute. */
  tree: ForestTree | undefined;
  /** Text in the sky, which grows with it. */
  children: ReactNode;
}

/** The slime beside today's tree. Dark mode has the night sky, so `foreground` text suits both. */
export function TodayScene({ tree, children }: TodaySceneProps): ReactNode {
  const { slime } = useUser();
  const season = useSeason();
  const skyPhase = useThemeSkyPhase();

  return (
    <View>
      <View className="absolute inset-0 bg-primary-tint">
        <CardSky
          season={season}
          skyPhase={skyPhase}
          style={{ flex: 1, opacity: skyPhase === 'night' ? NIGHT_SKY_OPACITY : 1 }}
        />
        <TiledSprite
          name={`landscape/ground-${season}-${skyPhase}`}
          style={{ height: GROUND_HEIGHT }}
        />
      </View>
      <Sprite
        name={`landscape/cloud-small-${skyPhase}`}
        style={{ position: 'absolute', right: 18, top: 15 }}
      />
      <View className="px-4 pt-3">{children}</View>
      <View className="-mt-1 flex-row items-end pb-1.5 pl-3 pr-1.5">
        <Sprite name={`wild/grass-${season}`} style={{ marginRight: 'auto' }} />
        {tree ? <TreeSprite {...tree} /> : <Sprite name="glyph/seed" style={{ marginBottom: 3 }} />}
        <SlimeAvatar slime={tree ? slime : { ...slime, eyes: 'eyes_sleepy' }} />
      </View>
    </View>
  );
}

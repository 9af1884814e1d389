import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUser } from '@/packages/api/queries/user';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { ItemSprite } from '@/packages/sprites/item-sprite';
import { Landscape } from '@/packages/sprites/landscape';
import { TiledSprite } from '@/packages/sprites/tiled-sprite';

import type { Showcase } from './use-showcase';

/** In art pixels. */
export const SCENE_HEIGHT = 54;
/** In points. The ground continues behind the rounded corners of the content. */
const GROUND_OVERLAP = 24;

interface ShowcaseSceneProps {
  showcase: Showcase;
  scale: number;
}

export function ShowcaseScene({ showcase, scale }: ShowcaseSceneProps): ReactNode {
  const { slime, isPro } = useUser();
  const isFocused = useIsFocused();
  const { decor, seed, ...equipment } = showcase.items;

  return (
    <>
      <Landscape season="spring" skyPhase="night" height={SCENE_HEIGHT * scale} scale={scale}>
        <View className="flex-row items-end" style={{ gap: 2 * scale }}>
          <ItemSprite itemId={decor} scale={scale} />
          <AnimatedSlime
            slime={{ ...slime, eyes: isPro ? 'eyes_stars' : slime.eyes, ...equipment }}
            scale={scale}
            isPaused={!isFocused}
            hopCount={showcase.changeCount}
          />
          <ItemSprite itemId={seed} scale={scale} />
        </View>
      </Landscape>
      <TiledSprite
        name="landscape/ground-spring-night"
        scale={scale}
        style={{ height: GROUND_OVERLAP }}
      />
    </>
  );
}

import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUser } from '@/packages/api/queries/user';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { ItemSprite } from '@/packages/sprites/item-sprite';
import { Landscape } from '@/packages/sprites/landscape';

import type { Showcase } from './use-showcase';

/** In art pixels. */
const SCENE_HEIGHT = 48;

export function ShowcaseScene({ showcase }: { showcase: Showcase }): ReactNode {
  const { slime, isPro } = useUser();
  const isFocused = useIsFocused();
  const scale = useIsCompactHeight() ? 3 : 4;
  const { decor, seed, ...equipment } = showcase.items;

  return (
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
  );
}

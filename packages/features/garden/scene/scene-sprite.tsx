import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { Point } from '@/packages/sprites/garden-layout';
import { getSpriteSize, Sprite, type SpriteName } from '@/packages/sprites/sprite';

import { getAnchoredStyle } from './geometry';
import { useSceneClock } from './scene-clock';

export function SceneSprite({ name, point }: { name: SpriteName; point: Point }): ReactNode {
  return <Sprite name={name} style={getAnchoredStyle(point, getSpriteSize(name))} />;
}

interface SpriteAnimationProps {
  /** A horizontal strip of frames. */
  name: SpriteName;
  /** Without it, the animation takes part in the normal layout. */
  point?: Point;
  /** Points per art pixel. */
  scale?: number;
  frameCount?: number;
  /** Clock frames for which each frame shows. */
  frameDuration?: number;
  /** Clock frames by which the animation runs ahead. */
  phase?: number;
}

export function SpriteAnimation({
  name,
  point,
  scale,
  frameCount = 2,
  frameDuration = 1,
  phase = 0,
}: SpriteAnimationProps): ReactNode {
  const { elapsedFrames } = useSceneClock();
  const strip = getSpriteSize(name, scale);
  const frameWidth = strip.width / frameCount;
  const size = { width: frameWidth, height: strip.height };

  const frameIndex = useDerivedValue(
    () => Math.floor((elapsedFrames.get() + phase) / frameDuration) % frameCount,
  );
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -frameIndex.get() * frameWidth }],
  }));

  return (
    <View className="overflow-hidden" style={point ? getAnchoredStyle(point, size) : size}>
      <Animated.View style={[strip, stripStyle]}>
        <Sprite name={name} scale={scale} />
      </Animated.View>
    </View>
  );
}

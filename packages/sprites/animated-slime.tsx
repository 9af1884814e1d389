import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { Slime } from '@/packages/api/types';
import { useIsMotionReduced } from '@/packages/lib/reduced-motion';

import { getSlimeLayers, LayerStack } from './slime-layers';
import { DEFAULT_SCALE, getSpriteSize, Sprite } from './sprite';
import { useHopProgress, useIdleProgress } from './use-slime-motion';

const SQUASHES_PER_IDLE_CYCLE = 3;
const IDLE_SQUASH = 0.05;
const BLINK_START_PROGRESS = 0.965;

// The keyframes of a hop: rest, crouch, rise, apex, fall, impact, rest.
const HOP_KEYFRAMES = [0, 0.15, 0.32, 0.48, 0.64, 0.8, 1];
const HOP_HEIGHTS = [0, 0, 5, 7, 5, 0, 0];
const HOP_SQUASHES = [0, 0.16, -0.1, 0, -0.06, 0.14, 0];

interface AnimatedSlimeProps {
  slime: Slime;
  scale?: number;
  /** Stops every animation. Set it while the screen is hidden. */
  isPaused?: boolean;
  /** The slime hops each time that this number changes. */
  hopCount?: number;
}

/** A slime that squashes, blinks and hops on the UI thread. It is still under Reduce Motion. */
export function AnimatedSlime({
  slime,
  scale = DEFAULT_SCALE,
  isPaused = false,
  hopCount = 0,
}: AnimatedSlimeProps): ReactNode {
  const isAnimated = !useIsMotionReduced() && !isPaused;
  const idleProgress = useIdleProgress(isAnimated);
  const hopProgress = useHopProgress(hopCount, isAnimated);

  const bodyStyle = useAnimatedStyle(() => {
    const idleSquash =
      IDLE_SQUASH * Math.sin(idleProgress.get() * SQUASHES_PER_IDLE_CYCLE * Math.PI) ** 2;
    const squash = idleSquash + interpolate(hopProgress.get(), HOP_KEYFRAMES, HOP_SQUASHES);
    const hopHeight = interpolate(hopProgress.get(), HOP_KEYFRAMES, HOP_HEIGHTS);
    return {
      transform: [
        { translateY: -Math.round(hopHeight * scale) },
        { scaleX: 1 + squash },
        { scaleY: 1 - squash },
      ],
    };
  });
  const isBlinking = useDerivedValue(() => idleProgress.get() > BLINK_START_PROGRESS);
  const faceStyle = useAnimatedStyle(() => ({ opacity: isBlinking.get() ? 0 : 1 }));
  const blinkFaceStyle = useAnimatedStyle(() => ({ opacity: isBlinking.get() ? 1 : 0 }));

  const layers = getSlimeLayers(slime);
  return (
    <View style={getSpriteSize('slime/shadow', scale)}>
      <Sprite name="slime/shadow" scale={scale} />
      <Animated.View
        testID="animated-slime"
        style={[StyleSheet.absoluteFill, { transformOrigin: 'bottom' }, bodyStyle]}
      >
        <LayerStack names={layers.belowFace} scale={scale} />
        <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
          <Sprite name={layers.face} scale={scale} />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, blinkFaceStyle]}>
          <Sprite name={layers.blinkFace} scale={scale} />
        </Animated.View>
        <LayerStack names={layers.aboveFace} scale={scale} />
      </Animated.View>
    </View>
  );
}

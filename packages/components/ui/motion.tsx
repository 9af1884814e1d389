import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { useIsMotionReduced } from '@/packages/lib/reduced-motion';

const ANIMATIONS = {
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
  slideUp: createSlideAnimation(48),
  slideDown: createSlideAnimation(-16),
} satisfies Record<string, CSSAnimationProperties>;

function createSlideAnimation(startOffset: number): CSSAnimationProperties {
  return {
    animationName: {
      from: { transform: [{ translateY: startOffset }] },
      to: { transform: [{ translateY: 0 }] },
    },
    animationDuration: 240,
    animationTimingFunction: 'ease-out',
  };
}

interface MotionProps {
  animation: keyof typeof ANIMATIONS;
  style?: ViewStyle;
  children: ReactNode;
}

/** Starts `animation` on mount, unless Reduce Motion is on. */
export function Motion({ animation, style, children }: MotionProps): ReactNode {
  const animationStyle = useIsMotionReduced() ? undefined : ANIMATIONS[animation];
  return <Animated.View style={[style, animationStyle]}>{children}</Animated.View>;
}

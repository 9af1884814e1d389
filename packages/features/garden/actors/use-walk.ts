import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import type { Point } from '@/packages/sprites/garden-layout';

import { toPoints } from '../scene/geometry';
import { useSceneClock } from '../scene/scene-clock';

import { locateOnRoute, measureRoute, planRoute, type RoutePosition } from './route';

const WALK_MS_PER_PIXEL = 55;
const DEFAULT_MAX_DURATION_MS = 1800;

export interface Destination extends Point {
  pathX: number;
  /** The walk speeds up to arrive within this time. */
  maxDurationMs?: number;
}

interface Walk {
  position: DerivedValue<RoutePosition>;
  isWalking: DerivedValue<boolean>;
  /** Moves a view that is anchored at the scene's origin. */
  positionStyle: AnimatedStyle<ViewStyle>;
}

/** Walks to each new destination on the UI thread. */
export function useWalk({
  x,
  y,
  pathX,
  maxDurationMs = DEFAULT_MAX_DURATION_MS,
}: Destination): Walk {
  const { isRunning } = useSceneClock();
  const route = useSharedValue<Point[]>([{ x, y }]);
  const remainingDistance = useSharedValue(0);

  useEffect(() => {
    const nextRoute = planRoute(
      locateOnRoute(route.get(), remainingDistance.get()),
      { x, y },
      pathX,
    );
    const distance = isRunning ? measureRoute(nextRoute) : 0;
    const duration = Math.min(distance * WALK_MS_PER_PIXEL, maxDurationMs);
    route.set(nextRoute);
    remainingDistance.set(distance);
    remainingDistance.set(withTiming(0, { duration, easing: Easing.linear }));
  }, [x, y, pathX, maxDurationMs, isRunning, route, remainingDistance]);

  const position = useDerivedValue(() => locateOnRoute(route.get(), remainingDistance.get()));
  const isWalking = useDerivedValue(() => remainingDistance.get() > 0);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: toPoints(position.get().x) },
      { translateY: toPoints(position.get().y) },
    ],
  }));

  return { position, isWalking, positionStyle };
}

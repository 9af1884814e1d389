import { memo, type ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Creature } from '@/packages/api/types';
import { AREA_HEIGHT, AREA_WIDTH } from '@/packages/sprites/garden-layout';
import { Sprite } from '@/packages/sprites/sprite';

import { toPoints } from '../scene/geometry';
import { useSceneClock } from '../scene/scene-clock';
import { SpriteAnimation } from '../scene/scene-sprite';

import { useWalk } from './use-walk';

/** Each flies a figure of eight within an area. `speed` is in radians per second. */
const FLIGHT_PATHS = {
  butterfly: { speed: 0.22, radiusX: 44, radiusY: 12, top: 62, rowSpacing: 23, flutter: 2 },
  bee: { speed: 0.36, radiusX: 38, radiusY: 6, top: 82, rowSpacing: 21, flutter: 1 },
  bird: { speed: 0.3, radiusX: 84, radiusY: 8, top: -32, rowSpacing: 52, flutter: 0 },
  firefly: { speed: 0.1, radiusX: 54, radiusY: 14, top: 24, rowSpacing: 19, flutter: 0 },
};
const COLOR_VARIANTS = [0, 1, 2] as const;
const FIREFLY_COUNT = 8;
/** The golden angle, which spreads any number of creatures evenly along a path. */
const PHASE_STEP = 2.4;
const FLUTTER_SPEED = 5;

interface FlightProps {
  kind: keyof typeof FLIGHT_PATHS;
  index: number;
  children: ReactNode;
}

function Flight({ kind, index, children }: FlightProps): ReactNode {
  const { elapsedSeconds } = useSceneClock();
  const { speed, radiusX, radiusY, top, rowSpacing, flutter } = FLIGHT_PATHS[kind];
  const flightStyle = useAnimatedStyle(() => {
    const seconds = elapsedSeconds.get();
    const angle = seconds * speed + index * PHASE_STEP + top;
    const y =
      top +
      index * rowSpacing +
      Math.sin(2 * angle) * radiusY +
      Math.sin(seconds * FLUTTER_SPEED + index) * flutter;
    return {
      transform: [
        { translateX: toPoints(AREA_WIDTH / 2 + Math.sin(angle) * radiusX) },
        { translateY: toPoints(y) },
        { scaleX: Math.cos(angle) < 0 ? -1 : 1 },
      ],
    };
  });

  return <Animated.View style={[{ position: 'absolute' }, flightStyle]}>{children}</Animated.View>;
}

interface CreaturesProps {
  creatures: Creature[];
  /** The area in view, to which the creatures follow the user. */
  areaIndex: number;
  hasFireflies: boolean;
}

export const Creatures = memo(function Creatures({
  creatures,
  areaIndex,
  hasFireflies,
}: CreaturesProps): ReactNode {
  const { positionStyle } = useWalk({ x: 0, y: areaIndex * AREA_HEIGHT, pathX: 0 });

  return (
    <Animated.View style={[{ height: toPoints(AREA_HEIGHT) }, positionStyle]}>
      {creatures.flatMap(({ kind, count }) =>
        Array.from({ length: count }, (_, index) => (
          <Flight key={`${kind}-${index}`} kind={kind} index={index}>
            <SpriteAnimation
              name={`creature/${kind}-${COLOR_VARIANTS[index % COLOR_VARIANTS.length]}`}
              phase={index}
            />
          </Flight>
        )),
      )}
      {hasFireflies &&
        Array.from({ length: FIREFLY_COUNT }, (_, index) => (
          <Flight key={index} kind="firefly" index={index}>
            <Sprite name="effect/firefly" />
          </Flight>
        ))}
    </Animated.View>
  );
});

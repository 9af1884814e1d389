import type { ReactNode } from 'react';

import type { Point } from '@/packages/sprites/garden-layout';

import { SpriteAnimation } from '../scene/scene-sprite';

const SPARKLE_OFFSETS = [
  { x: -6, y: -12 },
  { x: 1, y: -17 },
  { x: 7, y: -8 },
];

/** Marks the plot at `point` as an action changes it. */
export function ResultSparkles({ point }: { point: Point }): ReactNode {
  return SPARKLE_OFFSETS.map(({ x, y }, index) => (
    <SpriteAnimation
      key={index}
      name="effect/sparkle"
      point={{ x: point.x + x, y: point.y + y }}
      phase={index}
    />
  ));
}

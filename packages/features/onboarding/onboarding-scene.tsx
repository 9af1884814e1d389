import type { ReactNode } from 'react';

import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';
import { Landscape } from '@/packages/sprites/landscape';
import { DEFAULT_SCALE } from '@/packages/sprites/sprite';
import { TiledSprite } from '@/packages/sprites/tiled-sprite';

import { SCENE_OVERLAP } from './onboarding-frame';

/** In art pixels. */
const HEIGHTS = { regular: 62, compact: 50 };

interface OnboardingSceneProps {
  scale?: number;
  /** What stands in the landscape. */
  children: ReactNode;
}

export function OnboardingScene({
  scale = DEFAULT_SCALE,
  children,
}: OnboardingSceneProps): ReactNode {
  const height = useIsCompactHeight() ? HEIGHTS.compact : HEIGHTS.regular;
  return (
    <>
      <Landscape season="spring" scale={scale} height={height * scale}>
        {children}
      </Landscape>
      <TiledSprite
        name="landscape/ground-spring-day"
        scale={scale}
        style={{ height: SCENE_OVERLAP }}
      />
    </>
  );
}

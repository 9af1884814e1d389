import type { ReactNode } from 'react';

import { getSpriteSize, type SpriteName } from './sprite';
import { TiledSprite } from './tiled-sprite';

/** Repeats a sprite along the bottom edge of its parent. */
export function HorizonStrip({ name, scale }: { name: SpriteName; scale?: number }): ReactNode {
  const { height } = getSpriteSize(name, scale);
  return (
    <TiledSprite
      name={name}
      scale={scale}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height }}
    />
  );
}

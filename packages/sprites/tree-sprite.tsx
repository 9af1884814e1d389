import type { ReactNode } from 'react';

import type { Season, TreeSize, TreeSpecies } from '@/packages/api/types';

import { Sprite } from './sprite';

interface TreeSpriteProps {
  species: TreeSpecies;
  size: TreeSize;
  season: Season;
  scale?: number;
}

/** Every size has the same frame, with the trunk at its bottom center. */
export function TreeSprite({ species, size, season, scale }: TreeSpriteProps): ReactNode {
  return <Sprite name={`tree/${season}-${species}-${size}`} scale={scale} />;
}

import type { ReactNode } from 'react';

import type { Slime } from '@/packages/api/types';

import { hasItemType } from './item-ids';
import { SLIME_COLOR_NAMES } from './slime-color-names';
import { Sprite, type SpriteName } from './sprite';

const SPROUT_LEVELS = [1, 2, 3, 4, 5] as const;

/** Sprites of one frame size. Each list runs from back to front. */
interface SlimeLayers {
  belowFace: SpriteName[];
  face: SpriteName;
  blinkFace: SpriteName;
  aboveFace: SpriteName[];
}

export function getSlimeLayers({
  color,
  sproutLevel,
  hat,
  outfit,
  weapon,
  eyes,
}: Slime): SlimeLayers {
  const colorName = SLIME_COLOR_NAMES[color];
  const faceId = hasItemType(eyes, 'eyes') ? eyes : 'default';
  const headwearId = hasItemType(hat, 'hat') ? hat : 'sprout';
  const layers: SlimeLayers = {
    belowFace: [`slime/body-${colorName}`],
    face: `slime/${faceId}-open`,
    blinkFace: `slime/${faceId}-blink`,
    aboveFace: [`slime/${headwearId}-${SPROUT_LEVELS[sproutLevel - 1]}`],
  };
  if (hasItemType(outfit, 'outfit')) layers.belowFace.push(`slime/${outfit}`);
  if (hasItemType(weapon, 'weapon')) {
    layers.aboveFace.push(`slime/${weapon}`, `slime/hand-${colorName}`);
  }
  return layers;
}

interface LayerStackProps {
  names: SpriteName[];
  scale?: number;
}

/** Stacks sprites at the top left corner of the parent. */
export function LayerStack({ names, scale }: LayerStackProps): ReactNode {
  return names.map((name) => (
    <Sprite key={name} name={name} scale={scale} style={{ position: 'absolute' }} />
  ));
}

import type { Plot } from '@/packages/api/types';
import { hasItemType } from '@/packages/sprites/item-ids';
import type { SpriteName } from '@/packages/sprites/sprite';

export const PLANT_STAGES = [0, 1, 2, 3, 4] as const;
export const MATURE_STAGE = 4;

export function getPlantStage(plot: Plot): (typeof PLANT_STAGES)[number] {
  return PLANT_STAGES[plot.stage];
}

/** Returns the sprite of the plant or decor on `plot`, or `undefined` for an empty plot. */
export function getContentSprite(plot: Plot): SpriteName | undefined {
  if (plot.plantKind) return `plant/${plot.plantKind}-${getPlantStage(plot)}`;
  return hasItemType(plot.decorItemId, 'decor') ? `decor/${plot.decorItemId}` : undefined;
}

import type { Plot } from '@/packages/api/types';
import { hasItemType } from '@/packages/sprites/item-ids';
import { PLANT_STAGES } from '@/packages/sprites/plant-stages';
import type { SpriteName } from '@/packages/sprites/sprite';

export function getPlantStage(plot: Plot): (typeof PLANT_STAGES)[number] {
  return PLANT_STAGES[plot.stage];
}

/** Returns the sprite of the plant or decor on `plot`, or `undefined` for an empty plot. */
export function getContentSprite(plot: Plot): SpriteName | undefined {
  if (plot.plantKind) return `plant/${plot.plantKind}-${getPlantStage(plot)}`;
  return hasItemType(plot.decorItemId, 'decor') ? `decor/${plot.decorItemId}` : undefined;
}

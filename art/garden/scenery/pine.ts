import {
  addGroundShadow,
  addOutline,
  pickInteger,
  type Random,
  Raster,
  selectTone,
} from '../../lib';
import { RAMPS } from '../../palette';

import { TRUNK } from './foliage';

const TIER_HEIGHT = 11;
const TIER_STEP = 6;

function drawTier(halfWidth: number, hasSnow: boolean, random: Random): Raster {
  const { pine, snow } = RAMPS;
  const tier = new Raster(halfWidth * 2 + 2, TIER_HEIGHT + 2);
  for (let column = -halfWidth; column < halfWidth; column++) {
    const offsetX = (column + 0.5) / halfWidth;
    const top = Math.floor(Math.abs(offsetX) * (TIER_HEIGHT - 3));
    const bottom = TIER_HEIGHT - (Math.abs(column) % 3 === 1 ? 1 : 0) - Math.round(offsetX ** 2);
    const snowBottom = hasSnow ? bottom - pickInteger(random, 2, 3) : 0;
    for (let y = top; y < bottom; y++) {
      const brightness = -offsetX * 0.9 + (random() - 0.5) * 0.4;
      const color =
        y < snowBottom ? selectTone(snow, brightness + 0.4) : selectTone(pine, brightness);
      tier.setPixel(column + halfWidth + 1, y + 1, color);
    }
  }
  return addOutline(tier, pine.outline);
}

export function drawPineTree(tierCount: number, hasSnow: boolean, random: Random): Raster {
  const getHalfWidth = (tierIndex: number): number => 5 + Math.round(tierIndex * 2.4);
  const tree = new Raster(getHalfWidth(tierCount - 1) * 2 + 2, tierCount * TIER_STEP + TIER_HEIGHT);
  tree.drawAnchored(TRUNK, tree.width / 2, tree.height);
  for (let index = tierCount - 1; index >= 0; index--) {
    const tier = drawTier(getHalfWidth(index), hasSnow, random);
    tree.drawAnchored(tier, tree.width / 2, index * TIER_STEP + tier.height);
  }
  return addGroundShadow(tree, tree.width * 0.42);
}

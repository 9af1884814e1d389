import { AREA_HEIGHT, AREA_WIDTH } from '@/packages/sprites/garden-layout';

import { addOutline, type Ellipse, fillEllipse, mapPixels, type Ramp, Raster } from '../../lib';

import { AreaCanvas } from './area-canvas';

const BANK_HEIGHT = 2;

/** Fills the union of `shapes` with `water`, below an earth bank. */
export function drawWater(canvas: AreaCanvas, shapes: Ellipse[], water: Ramp): void {
  const { path, ground } = canvas.palette;
  const mask = new Raster(AREA_WIDTH, AREA_HEIGHT);
  for (const shape of shapes) fillEllipse(mask, canvas.convertToGround(shape), water.base);
  const surface = mapPixels(mask, (color, x, y) => {
    if (!mask.getPixel(x, y - BANK_HEIGHT)) return path.outline;
    if (!mask.getPixel(x - 1, y - BANK_HEIGHT - 2 - ((x + y) % 2))) return water.shadow;
    return mask.getPixel(x + 1, y + 1) ? color : water.light;
  });
  canvas.ground.drawRaster(addOutline(addOutline(surface, path.shadow), ground.highlight));
}

import { addGroundShadow, mapPixels, Raster } from '../../lib';
import { drawGrid, RAMPS } from '../../palette';
import { addRampOutline, type GridSource } from '../outlined-grid';
import type { SeasonPalette } from '../seasons';

/** Covers the top `depth` pixels of every upward-facing edge with snow. */
export function addSnowCap(source: Raster, depth: number): Raster {
  return mapPixels(source, (color, x, y) => {
    for (let distance = 1; distance <= depth; distance++) {
      if (!source.getPixel(x, y - distance)) return RAMPS.snow.light;
    }
    return color;
  });
}

/** Adds the outline, the ground shadow and, in winter, a snow cap. */
export function addPropEffects(source: Raster, { hasSnow }: SeasonPalette): Raster {
  const outlined = addRampOutline(source);
  return addGroundShadow(hasSnow ? outlined.drawRaster(addSnowCap(source, 1), 1, 1) : outlined);
}

export function drawProp({ grid, primary, secondary }: GridSource, palette: SeasonPalette): Raster {
  return addPropEffects(drawGrid(grid, primary, secondary), palette);
}

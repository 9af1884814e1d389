import { type Color, drawGroundShadow, type Ramp, Raster } from '../lib';
import { COLORS, drawGrid } from '../palette';

import { GARDEN_RAMPS } from './ramps';

/** A grid without an outline. `a`-`e` index `primary` and `A`-`E` index `secondary`. */
export interface GridSource {
  grid: string;
  primary?: Ramp;
  secondary?: Ramp;
}

const NEIGHBOR_OFFSETS = [
  [0, 1],
  [1, 0],
  [-1, 0],
  [0, -1],
] as const;

const OUTLINES_BY_COLOR = new Map<Color, Color>([
  ...Object.values(GARDEN_RAMPS).flatMap(({ outline, shadow, base, light, highlight }) =>
    [outline, shadow, base, light, highlight].map((tone) => [tone, outline] as const),
  ),
  [COLORS.skin, GARDEN_RAMPS.wood.outline],
  [COLORS.skinShadow, GARDEN_RAMPS.wood.outline],
]);

/** Outline tones draw thin lines as they are, and the water highlight draws spray. */
const UNOUTLINED_COLORS = new Set([...OUTLINES_BY_COLOR.values(), GARDEN_RAMPS.water.highlight]);

/** Returns `source` one pixel larger on every side, outlined in each adjacent ramp's darkest tone. */
export function addRampOutline(source: Raster): Raster {
  const result = new Raster(source.width + 2, source.height + 2);
  source.forEachPixel((x, y, color) => {
    if (UNOUTLINED_COLORS.has(color)) return;
    const outline = OUTLINES_BY_COLOR.get(color) ?? COLORS.ink;
    for (const [offsetX, offsetY] of NEIGHBOR_OFFSETS) {
      result.setPixel(x + 1 + offsetX, y + 1 + offsetY, outline);
    }
  });
  return result.drawRaster(source, 1, 1);
}

export function drawOutlinedGrid({ grid, primary, secondary }: GridSource): Raster {
  return addRampOutline(drawGrid(grid, primary, secondary));
}

/** Returns `source` one row taller, standing on a shadow of `radiusX`. */
export function addGroundShadow(source: Raster, radiusX = source.width / 2): Raster {
  const result = new Raster(source.width, source.height + 1);
  drawGroundShadow(result, { x: source.width / 2, y: source.height - 1, radiusX, radiusY: 2 });
  return result.drawRaster(source);
}

/** Joins equally sized animation frames into one horizontal strip. */
export function joinFrames(frames: Raster[]): Raster {
  const width = Math.max(...frames.map((frame) => frame.width));
  const height = Math.max(...frames.map((frame) => frame.height));
  const strip = new Raster(width * frames.length, height);
  frames.forEach((frame, index) => strip.drawRaster(frame, index * width, height - frame.height));
  return strip;
}

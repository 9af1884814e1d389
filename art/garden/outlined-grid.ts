import { addGroundShadow, type Color, NEIGHBOR_OFFSETS, type Ramp, Raster } from '../lib';
import { COLORS, drawGrid, RAMPS } from '../palette';

/** A grid without an outline. `a`-`e` index `primary` and `A`-`E` index `secondary`. */
export interface GridSource {
  grid: string;
  primary?: Ramp;
  secondary?: Ramp;
}

const OUTLINES_BY_COLOR = new Map<Color, Color>([
  ...Object.values(RAMPS).flatMap(({ outline, shadow, base, light, highlight }) =>
    [outline, shadow, base, light, highlight].map((tone) => [tone, outline] as const),
  ),
  [COLORS.skin, RAMPS.wood.outline],
  [COLORS.skinShadow, RAMPS.wood.outline],
]);

/** Outline tones draw thin lines as they are, and the water highlight draws spray. */
const UNOUTLINED_COLORS = new Set([...OUTLINES_BY_COLOR.values(), RAMPS.water.highlight]);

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

export function drawShadowedGrid(source: GridSource): Raster {
  return addGroundShadow(drawOutlinedGrid(source));
}

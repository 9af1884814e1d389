import { type Color, type Point, Raster } from '../lib';

/** A pixel's position relative to its summit. */
export interface SlopePixel {
  offsetX: number;
  depth: number;
  /** Whether the pixel is left of the ridge, and so faces the light. */
  isLit: boolean;
}

const SLOPE = 0.66;

/** Fills `range` below each of `summits`, back to front, wrapping around its left and right edges. */
export function drawPeaks(
  range: Raster,
  summits: Point[],
  getColor: (pixel: SlopePixel) => Color,
): void {
  for (const summit of summits) {
    for (let depth = 0; summit.y + depth < range.height; depth++) {
      const halfWidth = Math.round(depth / SLOPE) + 1;
      const ridgeOffset = Math.sin(depth) + depth / 4;
      for (let offsetX = -halfWidth; offsetX <= halfWidth; offsetX++) {
        const color = getColor({ offsetX, depth, isLit: offsetX < ridgeOffset });
        range.setPixel((summit.x + offsetX + range.width) % range.width, summit.y + depth, color);
      }
    }
  }
}

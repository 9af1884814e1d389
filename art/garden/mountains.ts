import { AREA_WIDTH } from '@/packages/sprites/garden-layout';

import {
  createRandom,
  fillEllipse,
  mixColors,
  pickInteger,
  type Point,
  Raster,
  type SpriteSet,
} from '../lib';
import { COLORS } from '../palette';

import { SEASON_PALETTES, type SeasonPalette } from './seasons';

/** Tall enough to show above the cottage and its fence. */
const HEIGHT = 32;
/** From the back to the front. */
const PEAKS: Point[] = [
  { x: 58, y: 8 },
  { x: 146, y: 3 },
  { x: 112, y: 9 },
  { x: 24, y: 4 },
  { x: 86, y: 3 },
];
const SLOPE = 0.7;
const TREE_SPACING = 5;

function drawPeak(
  range: Raster,
  peak: Point,
  { hillColors: [rock], hasSnow }: SeasonPalette,
): void {
  const snowDepth = hasSnow ? 9 : 4;
  for (let depth = 0; peak.y + depth < HEIGHT; depth++) {
    const halfWidth = Math.round(depth / SLOPE) + 1;
    const ridgeOffset = Math.sin(depth) + depth / 4;
    for (let offset = -halfWidth; offset <= halfWidth; offset++) {
      const isSnow = depth < snowDepth + Math.sin(offset * 1.3) * 1.4;
      const whiteRatio = (isSnow ? 0.6 : 0) + (offset < ridgeOffset ? 0.3 : 0);
      const x = (peak.x + offset + AREA_WIDTH) % AREA_WIDTH;
      range.setPixel(x, peak.y + depth, mixColors(rock, COLORS.white, whiteRatio));
    }
  }
}

/** Peaks, a hill and a tree line. The result tiles horizontally. */
function drawMountainRange(palette: SeasonPalette): Raster {
  const [, hill, treeLine] = palette.hillColors;
  const range = new Raster(AREA_WIDTH, HEIGHT);
  for (const peak of PEAKS) drawPeak(range, peak, palette);
  for (let x = 0; x < AREA_WIDTH; x++) {
    const top = Math.round(19 + Math.sin((x / AREA_WIDTH) * 4 * Math.PI + 2) * 2);
    range.fillRect(x, top, 1, HEIGHT - top, hill);
  }
  const random = createRandom(4);
  for (let x = 0; x <= AREA_WIDTH; x += TREE_SPACING) {
    fillEllipse(
      range,
      { x, y: HEIGHT - 2, radiusX: 4, radiusY: pickInteger(random, 5, 8) },
      treeLine,
    );
  }
  return range;
}

export const mountainSprites: SpriteSet = Object.fromEntries(
  Object.entries(SEASON_PALETTES).map(([season, palette]) => [
    `area/mountains-${season}`,
    drawMountainRange(palette),
  ]),
);

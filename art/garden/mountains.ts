import { AREA_WIDTH } from '@/packages/sprites/garden-layout';

import { drawPeaks, type SlopePixel } from '../landscape/peaks';
import {
  type Color,
  createRandom,
  fillEllipse,
  mixColors,
  pickInteger,
  Raster,
  type SpriteSet,
} from '../lib';
import { COLORS } from '../palette';

import { SEASON_PALETTES, type SeasonPalette } from './seasons';

/** Tall enough to show above the cottage and its fence. */
const HEIGHT = 32;
const SUMMITS = [
  { x: 58, y: 8 },
  { x: 146, y: 3 },
  { x: 112, y: 9 },
  { x: 24, y: 4 },
  { x: 86, y: 3 },
];
const TREE_SPACING = 5;

function getSlopeColor({ offsetX, depth, isLit }: SlopePixel, palette: SeasonPalette): Color {
  const snowDepth = (palette.hasSnow ? 9 : 4) + Math.sin(offsetX * 1.3) * 1.4;
  const whiteRatio = (depth < snowDepth ? 0.6 : 0) + (isLit ? 0.3 : 0);
  return mixColors(palette.horizon.rock, COLORS.white, whiteRatio);
}

/** Peaks, a hill and a tree line. The result tiles horizontally. */
function drawMountainRange(palette: SeasonPalette): Raster {
  const { hill, treeLine } = palette.horizon;
  const range = new Raster(AREA_WIDTH, HEIGHT);
  drawPeaks(range, SUMMITS, (pixel) => getSlopeColor(pixel, palette));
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

import { applyOpacity, createRandom, fillEllipse, parseGrid, pickInteger, Raster } from '../lib';
import { COLORS, drawGrid, RAMPS } from '../palette';

import type { SkyPalette } from './palettes';

const STAR_RANDOM_SEED = 11;

export const CLOUD_GRIDS = {
  large: `
    .........lllll............
    .......lllllllll..........
    ......lllllllllll.llll....
    ......lllllllllllllllll...
    ..lllllllllllllllllllll...
    .llllllllllllllllsllllllll
    llllllslllllllllssllllllls
    sllllsssslllllsssssllllsss
    .ssssssssssssssssssssssss.
  `,
  small: `
    ......llll......
    ..ll.llllll.....
    .llllllllllllll.
    llllsllllsslllls
    .ssssssssssssss.
  `,
};

export function drawCloud(grid: string, { cloud }: SkyPalette): Raster {
  return parseGrid(grid, { l: cloud.light, s: cloud.shadow });
}

function drawStars(sky: Raster, starCount: number): void {
  const random = createRandom(STAR_RANDOM_SEED);
  for (let index = 0; index < starCount; index++) {
    const x = pickInteger(random, 1, sky.width - 2);
    const y = pickInteger(random, 1, sky.height - 2);
    if (index % 10 === 0) {
      const rayColor = applyOpacity(RAMPS.gold.highlight, 0.55);
      sky.fillRect(x - 1, y, 3, 1, rayColor).fillRect(x, y - 1, 1, 3, rayColor);
    }
    sky.setPixel(x, y, applyOpacity(COLORS.white, 0.3 + random() * 0.7));
  }
}

/** Draws bands of equal height with dithered boundaries. The result tiles horizontally. */
export function drawSky(width: number, height: number, palette: SkyPalette): Raster {
  const sky = new Raster(width, height);
  const bandHeight = Math.ceil(height / palette.bands.length);
  palette.bands.forEach((color, index) => {
    const top = index * bandHeight;
    sky.fillRect(0, top, width, bandHeight, color);
    for (let x = 0; x < width; x += 2) {
      sky.setPixel(x, top - 1, color).setPixel(x + 1, top - 2, color);
    }
  });
  drawStars(sky, palette.starCount);
  return sky;
}

export function drawSun(): Raster {
  const sun = new Raster(16, 16);
  const discs = [
    { radius: 8, color: applyOpacity(RAMPS.yellow.highlight, 0.3) },
    { radius: 6, color: RAMPS.yellow.light },
    { radius: 4.7, color: RAMPS.yellow.highlight },
  ];
  for (const { radius, color } of discs) {
    fillEllipse(sun, { x: 8, y: 8, radiusX: radius, radiusY: radius }, color);
  }
  return sun;
}

export const MOON = drawGrid(`
  ...YYY....
  .YYwY.....
  .YwY......
  YwYY......
  YYYY......
  YYYYY.....
  YYYYYY...y
  .YYYYYYYy.
  .yYYYYYyy.
  ...yyyy...
`);

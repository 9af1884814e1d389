import { AREA_WIDTH } from '@/packages/sprites/garden-layout';
import {
  type Color,
  createRandom,
  fillEllipse,
  mixColors,
  parseGrid,
  pickInteger,
  Raster,
  type SpriteSet,
} from '../lib';
import { drawGrid } from '../palette';
import { joinFrames } from './grid';
import { SEASON_PALETTES, type SeasonPalette } from './seasons';
import { SKY_COLORS } from '@/packages/sprites/garden-sky';

const SKY_HEIGHT = 64;
const BAND_COUNT = 8;
const BAND_HEIGHT = 7;
const HILLS_HEIGHT = 30;
const STAR_COUNT = 46;

function drawSky([zenith, middle, horizon]: readonly Color[]): Raster {
  const sky = new Raster(AREA_WIDTH, SKY_HEIGHT);
  for (let band = 0; band < BAND_COUNT; band++) {
    const ratio = (band / (BAND_COUNT - 1)) * 2;
    const color =
      ratio < 1 ? mixColors(zenith, middle, ratio) : mixColors(middle, horizon, ratio - 1);
    const top = band * BAND_HEIGHT;
    sky.fillRect(0, top, AREA_WIDTH, SKY_HEIGHT, color);
    for (let x = 0; x < AREA_WIDTH; x++) sky.setPixel(x, top - 1 - (x % 2), color);
  }
  return sky;
}

/** Three ridges whose outlines repeat at the sprite's width, so that it tiles. */
function drawHills({ hillColors: [far, middle, near], hasSnow }: SeasonPalette): Raster {
  const hills = new Raster(AREA_WIDTH, HILLS_HEIGHT);
  const snowLine = hasSnow ? 12 : 7;
  const getPeakY = (angle: number): number =>
    Math.round(
      11 +
        Math.asin(Math.sin(3 * angle + 0.6)) * 4.4 +
        Math.sin(angle + 1) * 2.5 +
        Math.sin(13 * angle) * 0.7,
    );
  for (let x = 0; x < AREA_WIDTH; x++) {
    const angle = (x / AREA_WIDTH) * 2 * Math.PI;
    const peakY = getPeakY(angle);
    const isLit = Math.cos(3 * angle + 0.6) < 0;
    hills.fillRect(x, peakY, 1, HILLS_HEIGHT, isLit ? mixColors(far, '#ffffff', 0.18) : far);
    hills.fillRect(
      x,
      peakY,
      1,
      snowLine + (x % 4 < 2 ? 1 : 0) - peakY,
      mixColors(far, '#ffffff', isLit ? 0.9 : 0.6),
    );
    hills.fillRect(x, Math.round(17 + Math.sin(2 * angle + 2) * 3), 1, HILLS_HEIGHT, middle);
  }
  const random = createRandom(4);
  for (let x = 0; x <= AREA_WIDTH; x += 5) {
    fillEllipse(
      hills,
      { x, y: HILLS_HEIGHT - 2, radiusX: 4, radiusY: pickInteger(random, 5, 8) },
      near,
    );
  }
  return hills;
}

function drawStars(frameIndex: number): Raster {
  const stars = new Raster(AREA_WIDTH, SKY_HEIGHT - 16);
  const random = createRandom(21);
  const brightStar = drawGrid('.o. oYo .o.');
  for (let index = 0; index < STAR_COUNT; index++) {
    const x = pickInteger(random, 1, stars.width - 2);
    const y = pickInteger(random, 1, stars.height - 2);
    if (index % 9 === frameIndex) stars.drawRaster(brightStar, x - 1, y - 1);
    else stars.setPixel(x, y, index % 2 === frameIndex ? '#ffffff' : '#ffffff90');
  }
  return stars;
}

const SUN = drawGrid(`
  ....YYYY....
  ..YYwwwYYY..
  .YwwYYYYYYy.
  .YwYYYYYYYy.
  YwYYYYYYYYyy
  YYYYYYYYYYyy
  YYYYYYYYYYyy
  YYYYYYYYYyyy
  .YYYYYYYyyy.
  .yYYYYyyyyy.
  ..yyyyyyyy..
  ....yyyy....
`);

const MOON = drawGrid(`
  ...YYY....
  .YwYY.....
  .wYY......
  YwYY......
  YYYY......
  YYYYY.....
  YYYYYY...y
  .YYYYYYYy.
  .yYYYYYyy.
  ...yyyy...
`);

const CLOUD_GRIDS = {
  large: `
    ...........eeeee..............
    .........eeeeeeeee............
    ........eeeeeeeeeee..eeee.....
    ........eeeeeeeeeeeeeeeeee....
    ...eeee.eeeeeeeeeeeeeeeeeed...
    ..eeeeeeeeeeeeeeeeeeeeeeeed...
    .eeeeeeeeeeeeeeeeedeeeeeeeeee.
    eeeeeeeedeeeeeeeddeeeeeeeeeeed
    deeeeeddddeeeeddddddeeeeeeeddd
    .dddddddddddddddddddddddddddd.
  `,
  small: `
    ......eeee........
    ....eeeeeeee......
    ....eeeeeeeeeee...
    .eeeeeeeeeeeeeeee.
    eeeeeddeeeeddeeeed
    .dddddddddddddddd.
  `,
};

function drawCloud(grid: string, [, middle, horizon]: readonly Color[], isNight: boolean): Raster {
  const top = mixColors(horizon, '#ffffff', isNight ? 0.12 : 0.8);
  return parseGrid(grid, { e: top, d: mixColors(top, middle, 0.35) });
}

export const skySprites: SpriteSet = {
  ...Object.fromEntries(
    Object.entries(SKY_COLORS).flatMap(([name, colors]) => [
      [`sky/${name}`, drawSky(colors)],
      ...Object.entries(CLOUD_GRIDS).map(([size, grid]) => [
        `sky/cloud-${size}-${name}`,
        drawCloud(grid, colors, name === 'night'),
      ]),
    ]),
  ),
  ...Object.fromEntries(
    Object.entries(SEASON_PALETTES).map(([season, palette]) => [
      `sky/hills-${season}`,
      drawHills(palette),
    ]),
  ),
  'sky/stars': joinFrames([drawStars(0), drawStars(1)]),
  'sky/sun': SUN,
  'sky/moon': MOON,
};

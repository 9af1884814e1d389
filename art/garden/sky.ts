import { AREA_WIDTH } from '@/packages/sprites/garden-layout';

import type { SkyPalette } from '../landscape/palettes';
import { CLOUD_GRIDS, drawCloud, drawSky } from '../landscape/sky';
import { applyOpacity, createRandom, pickInteger, Raster, type SpriteSet } from '../lib';
import { COLORS, drawGrid } from '../palette';

import { joinFrames } from './grid';

const SKY_HEIGHT = 60;
const STAR_FIELD_HEIGHT = 48;
const STAR_COUNT = 40;

const OVERCAST: SkyPalette = {
  bands: ['#8fa8c8', '#a0b6d2', '#b2c5db', '#c6d5e4', '#dae4ec'],
  cloud: { light: '#eef2f7', shadow: '#c9d1de' },
  ambientLight: COLORS.white,
  starCount: 0,
};

function drawStars(frameIndex: number): Raster {
  const stars = new Raster(AREA_WIDTH, STAR_FIELD_HEIGHT);
  const random = createRandom(21);
  const brightStar = drawGrid('.o. oYo .o.');
  for (let index = 0; index < STAR_COUNT; index++) {
    const x = pickInteger(random, 1, stars.width - 2);
    const y = pickInteger(random, 1, stars.height - 2);
    if (index % 9 === frameIndex) stars.drawRaster(brightStar, x - 1, y - 1);
    else stars.setPixel(x, y, applyOpacity(COLORS.white, index % 2 === frameIndex ? 1 : 0.5));
  }
  return stars;
}

/** The garden shares the landscape's skies, and adds an overcast one under the same names. */
export const skySprites: SpriteSet = {
  'landscape/zenith-overcast': new Raster(1, 1).setPixel(0, 0, OVERCAST.bands[0]),
  'landscape/sky-overcast': drawSky(AREA_WIDTH, SKY_HEIGHT, OVERCAST),
  'landscape/cloud-large-overcast': drawCloud(CLOUD_GRIDS.large, OVERCAST),
  'landscape/cloud-small-overcast': drawCloud(CLOUD_GRIDS.small, OVERCAST),
  'effect/stars': joinFrames([drawStars(0), drawStars(1)]),
};

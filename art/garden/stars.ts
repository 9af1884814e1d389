import { AREA_WIDTH } from '@/packages/sprites/garden-layout';

import {
  applyOpacity,
  createRandom,
  joinFrames,
  pickInteger,
  Raster,
  type SpriteSet,
} from '../lib';
import { COLORS, drawGrid } from '../palette';

const STAR_FIELD_HEIGHT = 48;
const STAR_COUNT = 40;

function drawStarFrame(frameIndex: number): Raster {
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

export const starSprites: SpriteSet = {
  'effect/stars': joinFrames([drawStarFrame(0), drawStarFrame(1)]),
};

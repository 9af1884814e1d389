// The illustrations of the empty, error and offline states. The app draws the slime in the middle.
import { LIGHT_MARGIN } from '@/packages/sprites/garden-layout';

import { gardenSprites } from './garden';
import { SEASON_PALETTES } from './garden/seasons';
import { OVERCAST_SKY_PALETTE, SKY_PALETTES, type SkyPalette } from './landscape/palettes';
import { CLOUD_GRIDS, drawCloud, drawSky, MOON } from './landscape/sky';
import {
  addGroundShadow,
  addOutline,
  applyLight,
  applyMask,
  createRandom,
  drawShadedBlob,
  fillEllipse,
  mapPixels,
  padRaster,
  Raster,
  type SpriteSet,
} from './lib';
import { COLORS, drawGrid, RAMPS } from './palette';
import { drawTree } from './trees';

const WIDTH = 81;
const HEIGHT = 54;
const SKY = { x: WIDTH / 2, y: 29, radiusX: 31, radiusY: 29 };
const LAWN = { x: WIDTH / 2, y: 40, radiusX: 37, radiusY: 6 };
const SOIL = { x: WIDTH / 2, y: 41, radiusX: 34, radiusY: 12 };
const MOONLIGHT = '#b4c4f0';

const TUFT = drawGrid('b.b .b.', SEASON_PALETTES.summer.ground);
const PEBBLE = drawGrid('Oo. onn');
const RAINDROP = drawGrid('V v u');
const PUDDLE = drawGrid(`
  ..uuuuuuuu...
  uuvvWWvvvvuu.
  .vvvvvvVVvvvv
  ....vvvvvv...
`);

function drawRoundSky(palette: SkyPalette): Raster {
  const mask = new Raster(WIDTH, HEIGHT);
  fillEllipse(mask, SKY, COLORS.white);
  return applyMask(drawSky(WIDTH, LAWN.y, palette), mask);
}

function drawSoil(): Raster {
  const soil = new Raster(WIDTH, HEIGHT);
  drawShadedBlob(soil, SOIL, RAMPS.wood, { random: createRandom(1), brightnessOffset: 0.35 });
  soil.drawRaster(PEBBLE, 23, 48).drawRaster(PEBBLE, 45, 50).drawRaster(PEBBLE, 60, 47);
  const lowerHalf = mapPixels(soil, (color, _x, y) => (y > SOIL.y ? color : undefined));
  return addOutline(lowerHalf, RAMPS.wood.outline);
}

function drawLand(): Raster {
  const { ground } = SEASON_PALETTES.spring;
  const lawn = new Raster(WIDTH, HEIGHT);
  fillEllipse(lawn, { ...LAWN, y: LAWN.y + 1 }, ground.outline);
  fillEllipse(lawn, LAWN, ground.base);
  fillEllipse(lawn, { x: 34, y: 38, radiusX: 26, radiusY: 3 }, ground.light);
  lawn.drawRaster(TUFT, 24, 43).drawRaster(TUFT, 49, 44).drawRaster(TUFT, 7, 39);
  return drawSoil().drawRaster(addOutline(lawn, RAMPS.leaf.outline));
}

/** The outline keeps a white cloud visible on a white page. */
function drawOutlinedCloud(grid: string, palette: SkyPalette): Raster {
  return addOutline(padRaster(drawCloud(grid, palette)), palette.bands[0]);
}

function drawDayIsland(): Raster {
  const butterflyStrip = gardenSprites['creature/butterfly-0'];
  const butterfly = new Raster(butterflyStrip.width / 2, butterflyStrip.height).drawRaster(
    butterflyStrip,
  );
  return drawRoundSky(SKY_PALETTES.day)
    .drawRaster(drawOutlinedCloud(CLOUD_GRIDS.small, SKY_PALETTES.day), 52, 6)
    .drawRaster(drawLand())
    .drawAnchored(drawTree('cherry', 'spring', 23), 15, 41)
    .drawAnchored(addGroundShadow(gardenSprites['plant/tulip-4'], 6), 66, 42)
    .drawRaster(butterfly, 56, 17);
}

function drawRainIsland(): Raster {
  const island = drawRoundSky(OVERCAST_SKY_PALETTE)
    .drawRaster(drawLand())
    .drawRaster(PUDDLE, 58, 38)
    .drawAnchored(gardenSprites['wild/rock-spring'], 21, 39)
    .drawAnchored(addGroundShadow(gardenSprites['plant/mushroom-3']), 13, 42);
  for (let column = 0; column < 4; column++) {
    for (let top = 17 + (column % 2) * 3; top < 35; top += 7) {
      island.drawRaster(RAINDROP, 56 + column * 5, top);
    }
  }
  return island.drawRaster(drawOutlinedCloud(CLOUD_GRIDS.large, OVERCAST_SKY_PALETTE), 50, 5);
}

function drawNightIsland(): Raster {
  const lanternX = 63;
  const lanternBottom = 42;
  const land = drawLand()
    .drawAnchored(drawTree('pine', 'spring', 19), 15, 41)
    .drawAnchored(gardenSprites['decor/decor_lantern'], lanternX, lanternBottom);
  const island = drawRoundSky(SKY_PALETTES.night)
    .drawRaster(MOON, 24, 7)
    .drawRaster(applyLight(land, MOONLIGHT));
  const glow = new Raster(WIDTH, HEIGHT).drawAnchored(
    gardenSprites['light/decor_lantern'],
    lanternX,
    lanternBottom + LIGHT_MARGIN,
  );
  return island.drawRaster(applyMask(glow, island));
}

export const islandSprites: SpriteSet = {
  'island/day': drawDayIsland(),
  'island/rain': drawRainIsland(),
  'island/night': drawNightIsland(),
};

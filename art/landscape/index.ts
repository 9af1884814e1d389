import { type Season, seasonValues, type TreeSpecies } from '@/packages/api/types';

import { applyLight, Raster, type SpriteSet } from '../lib';
import { drawTree } from '../trees';

import { OVERCAST_SKY_PALETTE, SKY_PALETTES, TERRAIN_PALETTES } from './palettes';
import { CLOUD_GRIDS, drawCloud, drawSky, drawSun, MOON } from './sky';
import { drawGround, drawHills, HILLS_HEIGHT, TILE_WIDTH } from './terrain';

const SKY_HEIGHT = 60;
const GROUND_HEIGHT = 32;
const MEADOW_HORIZON_HEIGHT = 24;
const MEADOW_GROUND_HEIGHT = 64;
const GROVE_WIDTH = 37;
const GROVE_HEIGHT = 36;

type Side = 'left' | 'right';

/** The large tree in front, then the small one behind it. */
const GROVE_SPECIES: Record<Season, Record<Side, [TreeSpecies, TreeSpecies]>> = {
  spring: { left: ['cherry', 'cypress'], right: ['oak', 'birch'] },
  summer: { left: ['willow', 'cypress'], right: ['cherry', 'pine'] },
  autumn: { left: ['maple', 'pine'], right: ['ginkgo', 'birch'] },
  winter: { left: ['pine', 'birch'], right: ['maple', 'pine'] },
};

function drawGrove(season: Season, side: Side): Raster {
  const [frontSpecies, backSpecies] = GROVE_SPECIES[season][side];
  const getCenterX = (inset: number): number => (side === 'left' ? inset : GROVE_WIDTH - 1 - inset);
  return new Raster(GROVE_WIDTH, GROVE_HEIGHT)
    .drawAnchored(drawTree(backSpecies, season, 15), getCenterX(29), GROVE_HEIGHT - 3)
    .drawAnchored(drawTree(frontSpecies, season, 27), getCenterX(13), GROVE_HEIGHT);
}

function drawSkySprites(): SpriteSet {
  const sprites: SpriteSet = { 'landscape/sun': drawSun(), 'landscape/moon': MOON };
  const palettes = { ...SKY_PALETTES, overcast: OVERCAST_SKY_PALETTE };
  for (const [phase, palette] of Object.entries(palettes)) {
    sprites[`landscape/zenith-${phase}`] = new Raster(1, 1).setPixel(0, 0, palette.bands[0]);
    sprites[`landscape/sky-${phase}`] = drawSky(TILE_WIDTH, SKY_HEIGHT, palette);
    for (const [size, grid] of Object.entries(CLOUD_GRIDS)) {
      sprites[`landscape/cloud-${size}-${phase}`] = drawCloud(grid, palette);
    }
  }
  return sprites;
}

function drawLandSprites(): SpriteSet {
  const sprites: SpriteSet = {};
  for (const season of seasonValues) {
    const layers = {
      hills: drawHills(TERRAIN_PALETTES[season]),
      ground: drawGround(GROUND_HEIGHT, TERRAIN_PALETTES[season]),
      'grove-left': drawGrove(season, 'left'),
      'grove-right': drawGrove(season, 'right'),
    };
    for (const [phase, { ambientLight }] of Object.entries(SKY_PALETTES)) {
      for (const [layerName, layer] of Object.entries(layers)) {
        sprites[`landscape/${layerName}-${season}-${phase}`] = applyLight(layer, ambientLight);
      }
    }
  }
  return sprites;
}

function drawMeadowSprites(): SpriteSet {
  const sprites: SpriteSet = {};
  const cloud = drawCloud(CLOUD_GRIDS.small, SKY_PALETTES.day);
  for (const [season, palette] of Object.entries(TERRAIN_PALETTES)) {
    sprites[`meadow/horizon-${season}`] = drawSky(
      TILE_WIDTH,
      MEADOW_HORIZON_HEIGHT,
      SKY_PALETTES.day,
    )
      .drawRaster(cloud, 12, 3)
      .drawRaster(cloud, 68, 2)
      .drawRaster(drawHills(palette), 0, MEADOW_HORIZON_HEIGHT - HILLS_HEIGHT);
    sprites[`meadow/ground-${season}`] = drawGround(MEADOW_GROUND_HEIGHT, palette);
  }
  return sprites;
}

export const landscapeSprites: SpriteSet = {
  ...drawSkySprites(),
  ...drawLandSprites(),
  ...drawMeadowSprites(),
};

// These sprites lie above the night tint. Each has the bottom center of its subject, plus a margin.
import { LIGHT_MARGIN } from '@/packages/sprites/garden-layout';

import { type Color, fillEllipse, mapPixels, type Ramp, Raster, type SpriteSet } from '../lib';
import { COLORS, RAMPS } from '../palette';

import { decorSprites } from './decor';
import { extractLights } from './landmarks/building-parts';
import { drawCottage } from './landmarks/cottage';
import { drawFruitStall } from './landmarks/fruit-stall';
import { drawTeaHouse } from './landmarks/tea-house';
import { drawWindmill } from './landmarks/windmill';
import { plantSprites } from './plants';
import { SEASON_PALETTES } from './seasons';

const { gold, indigo, leaf, orange, purple, scarlet, slate, teal, water } = RAMPS;
const WARM_GLOW = '#ffb02e1f';
const WINDOW_GLOW = '#ff9a2e14';
const COOL_GLOW = '#9fdcff14';
const GLOW_RADII = [17, 13, 9, 6];

function extractRamps(source: Raster, ramps: Ramp[]): Raster {
  const colors = new Set([
    COLORS.white,
    ...ramps.flatMap(({ shadow, base, light, highlight }) => [shadow, base, light, highlight]),
  ]);
  return mapPixels(source, (color) => (colors.has(color) ? color : undefined));
}

/** Surrounds the pixels of `emitter` with concentric translucent ellipses. */
function addGlow(emitter: Raster, color: Color, aspectRatio = 1): Raster {
  const light = new Raster(emitter.width + 2 * LIGHT_MARGIN, emitter.height + 2 * LIGHT_MARGIN);
  const pixels = emitter.listPixels();
  const medianY = pixels[Math.floor(pixels.length / 2)].y;
  const center = { x: light.width / 2, y: LIGHT_MARGIN + medianY + 1 };
  for (const radius of GLOW_RADII) {
    fillEllipse(light, { ...center, radiusX: radius * aspectRatio, radiusY: radius }, color);
  }
  return light.drawRaster(emitter, LIGHT_MARGIN, LIGHT_MARGIN);
}

function drawDecorLight(itemId: string, ramps: Ramp[], color = WARM_GLOW): Raster {
  return addGlow(extractRamps(decorSprites[`decor/${itemId}`], ramps), color);
}

export const lightSprites: SpriteSet = {
  'light/cottage': addGlow(extractLights(drawCottage(false)), WINDOW_GLOW, 1.9),
  'light/orchard': addGlow(
    extractLights(drawFruitStall(scarlet, SEASON_PALETTES.summer)),
    WARM_GLOW,
    1.6,
  ),
  'light/windmill': addGlow(extractLights(drawWindmill(slate, false)), WINDOW_GLOW),
  'light/tea_house': addGlow(extractLights(drawTeaHouse(slate, false)), WINDOW_GLOW, 2),
  'light/decor_lantern': drawDecorLight('decor_lantern', [gold]),
  'light/decor_stone_lantern': drawDecorLight('decor_stone_lantern', [gold]),
  'light/decor_campfire': drawDecorLight('decor_campfire', [gold, orange, scarlet]),
  'light/decor_arcade': drawDecorLight('decor_arcade', [gold, leaf, scarlet, water], COOL_GLOW),
  'light/moonflower': addGlow(
    extractRamps(plantSprites['plant/moonflower-4'], [gold, indigo]),
    COOL_GLOW,
  ),
  'light/crystal_bloom': addGlow(
    extractRamps(plantSprites['plant/crystal_bloom-4'], [purple, teal]),
    COOL_GLOW,
  ),
};

// Everything here wraps around its edges, so the app can tile it to any size.
import {
  createRandom,
  forEachEllipsePixel,
  pickElement,
  pickInteger,
  type Random,
  Raster,
} from '../lib';

import type { TerrainPalette } from './palettes';
import { drawPeaks } from './peaks';

export const TILE_WIDTH = 144;
export const HILLS_HEIGHT = 20;

const TERRAIN_RANDOM_SEED = 5;
const PIXELS_PER_PATCH = 520;
const PIXELS_PER_TUFT = 190;
const PIXELS_PER_SPECK = 260;
const TREE_LINE_COUNT = 30;
const SUMMITS = [
  { x: 66, y: 6 },
  { x: 128, y: 5 },
  { x: 14, y: 7 },
  { x: 42, y: 0 },
  { x: 96, y: 2 },
];

function getHillTop(x: number): number {
  const angle = (x / TILE_WIDTH) * 2 * Math.PI;
  return Math.round(HILLS_HEIGHT - 5 + Math.sin(angle * 2 + 4) * 2 + Math.sin(angle * 3));
}

function drawTreeLine(hills: Raster, { treeLine }: TerrainPalette): void {
  const random = createRandom(TERRAIN_RANDOM_SEED);
  for (let index = 0; index < TREE_LINE_COUNT; index++) {
    const x = pickInteger(random, 3, TILE_WIDTH - 4);
    const top = getHillTop(x) - pickInteger(random, 3, 5);
    for (let depth = 0; depth < 7; depth++) {
      const halfWidth = Math.floor((depth + 1) / 2);
      hills.fillRect(x - halfWidth, top + depth, halfWidth * 2 + 1, 1, treeLine);
    }
  }
}

export function drawHills(palette: TerrainPalette): Raster {
  const hills = new Raster(TILE_WIDTH, HILLS_HEIGHT);
  const { light, shadow } = palette.mountain;
  drawPeaks(hills, SUMMITS, ({ isLit }) => (isLit ? light : shadow));
  drawTreeLine(hills, palette);
  for (let x = 0; x < TILE_WIDTH; x++) {
    hills.fillRect(x, getHillTop(x), 1, HILLS_HEIGHT, palette.hill);
  }
  return hills;
}

/** Calls `draw` at one random position for every `pixelsPerPoint` pixels of `ground`. */
function scatterPoints(
  ground: Raster,
  random: Random,
  pixelsPerPoint: number,
  draw: (x: number, y: number) => void,
): void {
  for (let index = 0; index < (ground.width * ground.height) / pixelsPerPoint; index++) {
    draw(pickInteger(random, 1, ground.width - 2), pickInteger(random, 2, ground.height - 2));
  }
}

export function drawGround(height: number, palette: TerrainPalette): Raster {
  const { shadow, base, light } = palette.ground;
  const ground = new Raster(TILE_WIDTH, height).fillRect(0, 0, TILE_WIDTH, height, base);
  const random = createRandom(TERRAIN_RANDOM_SEED);
  scatterPoints(ground, random, PIXELS_PER_PATCH, (x, y) => {
    const patch = { x: x + TILE_WIDTH, y, radiusX: pickInteger(random, 6, 14), radiusY: 2 };
    forEachEllipsePixel(patch, (pixel) => ground.setPixel(pixel.x % TILE_WIDTH, pixel.y, light));
  });
  scatterPoints(ground, random, PIXELS_PER_TUFT, (x, y) => {
    ground
      .setPixel(x - 1, y - 1, shadow)
      .setPixel(x, y, shadow)
      .setPixel(x + 1, y - 1, shadow);
  });
  scatterPoints(ground, random, PIXELS_PER_SPECK, (x, y) => {
    ground.setPixel(x, y, pickElement(random, palette.specks));
  });
  return ground;
}

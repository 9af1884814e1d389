import {
  type Season,
  seasonValues,
  type TreeSize,
  type TreeSpecies,
  treeSpeciesValues,
} from '@/packages/api/types';

import {
  addOutline,
  type Color,
  createRandom,
  drawGroundShadow,
  mapPixels,
  padRaster,
  type Ramp,
  type Random,
  Raster,
  type SpriteSet,
} from '../lib';
import { RAMPS } from '../palette';

import { SPECIES_DESIGNS, type SpeciesDesign } from './species';

const WIDTHS_BY_SIZE: Record<TreeSize, number> = { S: 9, M: 13, L: 15, XL: 19 };
const FRAME_WIDTH = 19;
const FRAME_HEIGHT = 24;
const ASPECT_RATIO = FRAME_HEIGHT / FRAME_WIDTH;
const ACCENT_DENSITY = 0.35;

function addSnow(canopy: Raster): Raster {
  const depth = Math.ceil(canopy.width / 10);
  return mapPixels(canopy, (color, x, y) => {
    const columnDepth = x % 4 === 1 ? depth + 1 : depth;
    if (canopy.getPixel(x, y - columnDepth) && canopy.getPixel(x, y - 1)) return color;
    return x < canopy.width * 0.65 ? RAMPS.snow.highlight : RAMPS.snow.base;
  });
}

/** Accents lie on a diagonal lattice, so that no two are adjacent. */
function addAccents(canopy: Raster, accent: Color, random: Random): Raster {
  return mapPixels(canopy, (color, x, y) =>
    (x + 2 * y) % 5 === 0 && random() < ACCENT_DENSITY ? accent : color,
  );
}

function drawCanopy(tree: Raster, design: SpeciesDesign, season: Season, random: Random): void {
  const ramp = design.foliage[season];
  const accent = design.accents?.[season];
  let canopy = new Raster(tree.width - 2, tree.height - 2);
  design.drawCanopy(canopy, ramp, random);
  if (accent) canopy = addAccents(canopy, accent, random);
  if (season === 'winter') canopy = addSnow(canopy);
  tree.drawRaster(addOutline(padRaster(canopy), ramp.outline));
}

function drawTrunk(tree: Raster, bark: Ramp): void {
  const halfWidth = Math.floor(tree.width / 15);
  const width = halfWidth * 2 + 1;
  const left = Math.floor(tree.width / 2) - halfWidth;
  const top = Math.floor(tree.height / 2);
  const bottom = tree.height - 2;
  const trunk = new Raster(tree.width, tree.height).fillRect(
    left,
    top,
    width,
    bottom - top,
    bark.base,
  );
  if (halfWidth > 0) {
    trunk.fillRect(left, top, 1, bottom - top, bark.light);
    trunk.fillRect(left + width - 1, top, 1, bottom - top, bark.shadow);
    trunk.setPixel(left - 1, bottom - 1, bark.base).setPixel(left + width, bottom - 1, bark.shadow);
    for (let y = bottom - 3; y > top; y -= 3) trunk.setPixel(left + (y % 2), y, bark.outline);
  }
  tree.drawRaster(addOutline(trunk, bark.outline));
}

/** Draws a tree with its ground shadow. An odd `width` centers the trunk. */
export function drawTree(
  species: TreeSpecies,
  season: Season,
  width: number,
  randomSeed = 1,
): Raster {
  const design = SPECIES_DESIGNS[species];
  const tree = new Raster(width, Math.round(width * ASPECT_RATIO));
  drawGroundShadow(tree, {
    x: width / 2,
    y: tree.height - 1.5,
    radiusX: width * 0.4,
    radiusY: 1.6,
  });
  drawTrunk(tree, design.bark ?? RAMPS.wood);
  drawCanopy(tree, design, season, createRandom(randomSeed));
  return tree;
}

function drawTreeSprites(): SpriteSet {
  const sprites: SpriteSet = {};
  for (const season of seasonValues) {
    for (const species of treeSpeciesValues) {
      for (const [size, width] of Object.entries(WIDTHS_BY_SIZE)) {
        const frame = new Raster(FRAME_WIDTH, FRAME_HEIGHT);
        frame.drawAnchored(
          drawTree(species, season, width),
          Math.floor(FRAME_WIDTH / 2),
          FRAME_HEIGHT,
        );
        sprites[`tree/${season}-${species}-${size}`] = frame;
      }
    }
  }
  return sprites;
}

export const treeSprites = drawTreeSprites();

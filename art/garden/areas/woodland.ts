import {
  AREA_HEIGHT,
  AREA_OVERHANG,
  AREA_WIDTH,
  GARDEN_END_HEIGHT,
} from '@/packages/sprites/garden-layout';

import { pickInteger, Raster } from '../../lib';
import { PICKET_FENCE_TILE } from '../scenery/boundaries';
import { drawHedge } from '../scenery/foliage';
import { signpost } from '../scenery/props';
import type { SeasonPalette } from '../seasons';

import { AreaCanvas } from './area-canvas';
import { drawLawn } from './lawn';
import { drawPaving, tracePath } from './paths';
import { addBoundary, addWildTree, BOUNDARY_WIDTH, drawFence } from './planting';

const TREE_SPACING = 22;

function createWoodland(palette: SeasonPalette, firstRowY: number): AreaCanvas {
  const canvas = new AreaCanvas('cottage', 0, palette);
  drawLawn(canvas);
  for (let y = firstRowY, row = 0; y < AREA_HEIGHT; y += TREE_SPACING, row++) {
    const maxX = (row % 2 === 0 ? 3 : 2.5) * TREE_SPACING;
    for (let x = -maxX; x <= maxX; x += TREE_SPACING) {
      addWildTree(canvas, { x, y: y + pickInteger(canvas.random, -3, 3) });
    }
  }
  return canvas;
}

/** Fills the sides of a screen that is wider than an area. */
export function drawWoodland(palette: SeasonPalette): Raster {
  return createWoodland(palette, 10).flattenLayers();
}

/** The closed gate and the uncleared land below the last open area. */
export function drawGardenEnd(palette: SeasonPalette): Raster {
  const canvas = createWoodland(palette, 54);
  drawPaving(
    canvas,
    'dirt',
    tracePath([
      { x: 0, y: 0 },
      { x: 0, y: 8 },
    ]),
  );
  addBoundary(
    canvas,
    drawHedge(BOUNDARY_WIDTH + 4, palette.hedge, canvas.random),
    drawFence(canvas, PICKET_FENCE_TILE, 19),
  );
  canvas.addProp(signpost, { x: 17, y: 2 });
  return new Raster(AREA_WIDTH, AREA_OVERHANG + GARDEN_END_HEIGHT).drawRaster(
    canvas.flattenLayers(),
  );
}

import { AREA_HEIGHT, AREA_WIDTH } from '@/packages/sprites/garden-layout';

import {
  addGroundShadow,
  pickElement,
  pickInteger,
  type Point,
  Raster,
  repeatTile,
} from '../../lib';
import { addBlossoms, addTrunk, drawCanopy } from '../scenery/foliage';
import { drawPineTree } from '../scenery/pine';
import { addSnowCap } from '../scenery/prop-effects';

import { AreaCanvas } from './area-canvas';

/** The baseline of the fence or hedge at the top of an area. */
const BOUNDARY_Y = 14;
/** The outermost positions at which a tree and a bush fit inside the area's picture. */
const EDGE_TREE_X = 66;
const EDGE_BUSH_X = 72;
const GATE_HALF_WIDTH = 10;
export const BOUNDARY_WIDTH = AREA_WIDTH / 2 - GATE_HALF_WIDTH;

export function addBush(canvas: AreaCanvas, point: Point): void {
  const { palette, random } = canvas;
  const bush = drawCanopy(pickInteger(random, 7, 8) * 2, 12, palette.hedge, random);
  canvas.addObject(addGroundShadow(addBlossoms(bush, palette.flowerColors, random)), point);
}

export function addWildTree(canvas: AreaCanvas, point: Point): void {
  const { palette, random } = canvas;
  const isPine = random() < (palette.hasSnow ? 0.7 : 0.25);
  const tree = isPine
    ? drawPineTree(4, palette.hasSnow, random)
    : addTrunk(drawCanopy(28, 25, pickElement(random, palette.canopies), random));
  canvas.addObject(tree, point);
}

/** Frames the area with trees and bushes that stay clear of the outermost plots. */
export function addWoodlandEdges(canvas: AreaCanvas): void {
  const { random } = canvas;
  for (const side of [-1, 1]) {
    addWildTree(canvas, { x: side * EDGE_TREE_X, y: 8 });
    for (
      let y = pickInteger(random, 44, 56);
      y < AREA_HEIGHT - 10;
      y += pickInteger(random, 38, 46)
    ) {
      addWildTree(canvas, { x: side * EDGE_TREE_X, y });
      addBush(canvas, { x: side * pickInteger(random, 62, 65), y: y + 10 });
      addBush(canvas, { x: side * EDGE_BUSH_X, y: y + 7 });
    }
  }
}

/** Adds `segment` on both sides of the gate. */
export function addBoundary(canvas: AreaCanvas, segment: Raster, gate: Raster): void {
  for (const side of [-1, 1]) {
    canvas.addObject(segment, { x: side * (GATE_HALF_WIDTH + BOUNDARY_WIDTH / 2), y: BOUNDARY_Y });
  }
  canvas.addObject(gate, { x: 0, y: BOUNDARY_Y + 1 });
}

export function drawFence({ palette }: AreaCanvas, tile: Raster, width = BOUNDARY_WIDTH): Raster {
  const fence = repeatTile(tile, width);
  return addGroundShadow(palette.hasSnow ? addSnowCap(fence, 1) : fence, width);
}

import { AREA_HEIGHT } from '@/packages/sprites/garden-layout';

import { type Ramp, Raster } from '../../lib';
import { drawGrid, RAMPS } from '../../palette';
import { lantern } from '../decor/furniture';
import { drawFruitStall } from '../landmarks/fruit-stall';
import {
  BRICK_WALL_TILE,
  drawFlowerArch,
  PICKET_FENCE_TILE,
  STONE_WALL_TILE,
} from '../scenery/boundaries';
import { addTrunk, drawCanopy, scatterDetails } from '../scenery/foliage';
import { FRUIT_BASKET_GRID, ladder } from '../scenery/props';

import { AreaCanvas } from './area-canvas';
import { drawPaving, tracePath } from './paths';
import { addBoundary, drawFence } from './planting';

const VARIANT_STYLES = [
  { surface: 'dirt', fenceTile: STONE_WALL_TILE, fruit: RAMPS.scarlet, awning: RAMPS.scarlet },
  { surface: 'cobbles', fenceTile: PICKET_FENCE_TILE, fruit: RAMPS.orange, awning: RAMPS.patina },
  { surface: 'dirt', fenceTile: BRICK_WALL_TILE, fruit: RAMPS.purple, awning: RAMPS.gold },
] as const;
const TREE_POINTS = [
  { x: -44, y: 50 },
  { x: 17, y: 47 },
  { x: 45, y: 45 },
];

const FRUIT_GRID = `
  .dc.
  decb
  ccbb
  .bb.
`;

function drawFruitTree({ palette, random }: AreaCanvas, fruit: Ramp): Raster {
  const canopy = drawCanopy(28, 24, palette.hedge, random);
  return addTrunk(scatterDetails(canopy, 7, random, () => drawGrid(FRUIT_GRID, fruit)));
}

export function drawOrchardArea(canvas: AreaCanvas): void {
  const { layout, palette, random, variant } = canvas;
  const { landmark, pathX } = layout;
  const { surface, fenceTile, fruit, awning } = VARIANT_STYLES[variant];
  drawPaving(canvas, surface, [
    ...tracePath([
      { x: 0, y: 0 },
      { x: 0, y: 30 },
      { x: pathX, y: 48 },
      { x: pathX, y: 80 },
      { x: pathX, y: 168 },
      { x: pathX, y: 179 },
      { x: 0, y: 181 },
      { x: 0, y: AREA_HEIGHT },
    ]),
    { x: landmark.x - 2, y: landmark.y - 4, radiusX: 23, radiusY: 10 },
  ]);

  addBoundary(canvas, drawFence(canvas, fenceTile), drawFlowerArch(palette, random));
  for (const point of TREE_POINTS) canvas.addObject(drawFruitTree(canvas, fruit), point);
  canvas.addProp(ladder, { x: 8, y: 49 });
  const basket = { grid: FRUIT_BASKET_GRID, primary: fruit };
  canvas.addProp(basket, { x: 32, y: 50 });
  canvas.addProp(basket, { x: 12, y: 126 });
  canvas.addObject(drawFruitStall(awning, palette), landmark);
  for (const lamp of layout.lamps) canvas.addProp(lantern, lamp);
}

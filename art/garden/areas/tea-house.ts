import { AREA_HEIGHT, AREA_WIDTH } from '@/packages/sprites/garden-layout';

import { addOutline, forEachEllipsePixel, Raster } from '../../lib';
import { RAMPS } from '../../palette';
import { stoneLantern } from '../decor/stonework';
import { drawTeaHouse } from '../landmarks/tea-house';
import { BAMBOO_FENCE_TILE, drawTorii } from '../scenery/boundaries';
import { addTrunk, drawCanopy } from '../scenery/foliage';
import { addPropEffects } from '../scenery/prop-effects';
import { boulder, standingStone } from '../scenery/props';

import { AreaCanvas } from './area-canvas';
import { drawPaving, drawSteppingStones, tracePath } from './paths';
import { addBoundary, drawFence } from './planting';

const ROOF_RAMPS = [RAMPS.patina, RAMPS.slate];
const GRAVEL_BED = { x: 33, y: 88, radiusX: 21, radiusY: 15 };
const RAKED_RING_COUNT = 5;

function drawRakedGravel(canvas: AreaCanvas): void {
  const { cream, stone } = RAMPS;
  const gravel = new Raster(AREA_WIDTH, AREA_HEIGHT);
  forEachEllipsePixel(canvas.convertToGround(GRAVEL_BED), ({ x, y }, offset) => {
    const isGroove = (Math.hypot(offset.x, offset.y) * RAKED_RING_COUNT) % 1 < 0.34;
    gravel.setPixel(x, y, isGroove ? cream.base : cream.highlight);
  });
  canvas.ground.drawRaster(addOutline(addOutline(gravel, stone.light), stone.shadow));
}

export function drawTeaHouseArea(canvas: AreaCanvas): void {
  const { layout, palette, random, variant } = canvas;
  const { landmark } = layout;
  drawPaving(canvas, 'dirt', [
    ...tracePath([
      { x: 0, y: 0 },
      { x: 0, y: 13 },
    ]),
    ...tracePath([
      { x: 0, y: 184 },
      { x: 0, y: AREA_HEIGHT },
    ]),
  ]);
  drawSteppingStones(canvas, [
    { x: 0, y: 23 },
    { x: 0, y: 180 },
  ]);
  drawSteppingStones(canvas, [
    { x: landmark.x, y: landmark.y + 5 },
    { x: -20, y: 70 },
    { x: -6, y: 70 },
  ]);
  drawRakedGravel(canvas);

  addBoundary(canvas, drawFence(canvas, BAMBOO_FENCE_TILE), addPropEffects(drawTorii(), palette));
  canvas.addObject(drawTeaHouse(ROOF_RAMPS[variant], palette.hasSnow), landmark);
  canvas.addObject(addTrunk(drawCanopy(30, 20, palette.canopies[0], random)), { x: 30, y: 70 });
  canvas.addProp(standingStone, { x: GRAVEL_BED.x - 2, y: GRAVEL_BED.y + 2 });
  canvas.addProp(boulder, { x: GRAVEL_BED.x + 4, y: GRAVEL_BED.y + 5 });
  for (const lamp of layout.lamps) canvas.addProp(stoneLantern, lamp);
}

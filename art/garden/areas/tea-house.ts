import { AREA_HEIGHT, AREA_WIDTH } from '@/packages/sprites/garden-layout';

import { addOutline, forEachEllipsePixel, Raster } from '../../lib';
import { RAMPS } from '../../palette';
import { stoneLantern } from '../decor/stonework';
import { drawTeaHouse } from '../landmarks/tea-house';
import { panda, snowMonkey } from '../scenery/animals';
import { BAMBOO_FENCE_TILE, drawTorii } from '../scenery/boundaries';
import { addTrunk, drawCanopy } from '../scenery/foliage';
import { addPropEffects } from '../scenery/prop-effects';
import { bambooCane, boulder, standingStone } from '../scenery/props';

import { AreaCanvas } from './area-canvas';
import { drawPaving, drawSteppingStones, tracePath } from './paths';
import { addBoundary, drawFence } from './planting';
import { drawWater } from './water';

const COURTYARD = { x: 33, y: 88, radiusX: 21, radiusY: 15 };
const RAKED_RING_COUNT = 5;
const HOT_SPRING_ROCK_POINTS = [
  { x: 26, y: 79 },
  { x: 18, y: 85 },
  { x: 48, y: 98 },
  { x: 41, y: 103 },
  { x: 21, y: 101 },
];
const BAMBOO_POINTS = [
  { x: 16, y: 93 },
  { x: 22, y: 100 },
  { x: 30, y: 94 },
  { x: 39, y: 96 },
  { x: 47, y: 101 },
];

function addRockGarden(canvas: AreaCanvas): void {
  const { cream, stone } = RAMPS;
  const gravel = new Raster(AREA_WIDTH, AREA_HEIGHT);
  forEachEllipsePixel(canvas.convertToGround(COURTYARD), ({ x, y }, offset) => {
    const isGroove = (Math.hypot(offset.x, offset.y) * RAKED_RING_COUNT) % 1 < 0.34;
    gravel.setPixel(x, y, isGroove ? cream.base : cream.highlight);
  });
  canvas.ground.drawRaster(addOutline(addOutline(gravel, stone.light), stone.shadow));
  canvas.addProp(standingStone, { x: COURTYARD.x - 2, y: COURTYARD.y + 2 });
  canvas.addProp(boulder, { x: COURTYARD.x + 4, y: COURTYARD.y + 5 });
}

function addHotSpring(canvas: AreaCanvas): void {
  const pool = { ...COURTYARD, radiusX: 17, radiusY: 12 };
  drawWater(canvas, [pool], RAMPS.teal);
  canvas.addObject(snowMonkey, { x: pool.x, y: pool.y + 5 });
  for (const point of HOT_SPRING_ROCK_POINTS) canvas.addProp(boulder, point);
}

function addBambooGrove(canvas: AreaCanvas): void {
  for (const point of BAMBOO_POINTS) canvas.addProp(bambooCane, point);
  canvas.addObject(panda, { x: COURTYARD.x, y: COURTYARD.y + 16 });
}

const VARIANT_STYLES = [
  { roof: RAMPS.patina, addFeature: addRockGarden },
  { roof: RAMPS.slate, addFeature: addHotSpring },
  { roof: RAMPS.brick, addFeature: addBambooGrove },
];

export function drawTeaHouseArea(canvas: AreaCanvas): void {
  const { layout, palette, random, variant } = canvas;
  const { landmark } = layout;
  const { roof, addFeature } = VARIANT_STYLES[variant];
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
  addFeature(canvas);

  addBoundary(canvas, drawFence(canvas, BAMBOO_FENCE_TILE), addPropEffects(drawTorii(), palette));
  canvas.addObject(drawTeaHouse(roof, palette.hasSnow), landmark);
  canvas.addObject(addTrunk(drawCanopy(30, 20, palette.canopies[0], random)), { x: 30, y: 70 });
  for (const lamp of layout.lamps) canvas.addProp(stoneLantern, lamp);
}

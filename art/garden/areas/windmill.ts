import { AREA_HEIGHT } from '@/packages/sprites/garden-layout';

import { pickInteger, Raster } from '../../lib';
import { drawGrid, RAMPS } from '../../palette';
import { lantern } from '../decor/furniture';
import { drawWindmill } from '../landmarks/windmill';
import { hen } from '../scenery/animals';
import { drawFarmGate, RAIL_FENCE_TILE } from '../scenery/boundaries';
import { addPropEffects } from '../scenery/prop-effects';
import { hayBale } from '../scenery/props';

import { AreaCanvas } from './area-canvas';
import { drawPaving, tracePath } from './paths';
import { addBoundary, drawFence } from './planting';

const ACCENT_RAMPS = [RAMPS.slate, RAMPS.brick];
const FIELD_WIDTH = 42;
const FIELD_HEIGHT = 30;

const WHEAT_STALK = drawGrid(
  `
  .e..
  edc.
  ded.
  edc.
  dcc.
  cdcc
  cdbc
  bcbb
  bcbb
`,
  RAMPS.straw,
);

function drawWheatField({ palette, random }: AreaCanvas): Raster {
  const field = new Raster(FIELD_WIDTH, FIELD_HEIGHT);
  for (let top = 0; top + WHEAT_STALK.height < FIELD_HEIGHT; top += 6) {
    for (let left = (top / 3) % 4; left + WHEAT_STALK.width <= FIELD_WIDTH; left += 4) {
      field.drawRaster(WHEAT_STALK, left, top + pickInteger(random, 0, 2));
    }
  }
  return addPropEffects(field, palette);
}

export function drawWindmillArea(canvas: AreaCanvas): void {
  const { layout, palette, variant } = canvas;
  const { landmark, pathX } = layout;
  const accent = ACCENT_RAMPS[variant];
  drawPaving(canvas, 'dirt', [
    ...tracePath([
      { x: 0, y: 0 },
      { x: 0, y: 56 },
      { x: pathX, y: 74 },
      { x: pathX, y: 92 },
      { x: pathX, y: 168 },
      { x: pathX, y: 179 },
      { x: 0, y: 181 },
      { x: 0, y: AREA_HEIGHT },
    ]),
    { x: landmark.x - 2, y: landmark.y + 1, radiusX: 19, radiusY: 8 },
  ]);

  addBoundary(
    canvas,
    drawFence(canvas, RAIL_FENCE_TILE),
    addPropEffects(drawFarmGate(accent), palette),
  );
  canvas.addObject(drawWheatField(canvas), { x: -31, y: 53 });
  canvas.addObject(drawWindmill(accent, palette.hasSnow), landmark);
  canvas.addProp(hayBale, { x: 47, y: 118 });
  canvas.addProp(hayBale, { x: 50, y: 125 });
  canvas.addObject(hen, { x: 35, y: 116 });
  canvas.addObject(hen, { x: 37, y: 131 });
  for (const lamp of layout.lamps) canvas.addProp(lantern, lamp);
}

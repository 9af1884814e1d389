import { AREA_HEIGHT } from '@/packages/sprites/garden-layout';

import { RAMPS } from '../../palette';
import { lantern } from '../decor/furniture';
import { drawWindmill } from '../landmarks/windmill';
import { hen, pig, sheep } from '../scenery/animals';
import {
  drawFarmGate,
  PICKET_FENCE_TILE,
  RAIL_FENCE_TILE,
  STONE_WALL_TILE,
} from '../scenery/boundaries';
import { drawField, lavenderBushes, tulips, wheat } from '../scenery/fields';
import { addPropEffects } from '../scenery/prop-effects';
import { hayBale } from '../scenery/props';

import { AreaCanvas } from './area-canvas';
import { drawPaving, tracePath } from './paths';
import { addBoundary, drawFence } from './planting';

const VARIANT_STYLES = [
  { accent: RAMPS.slate, fenceTile: RAIL_FENCE_TILE, crop: wheat, animal: hen },
  { accent: RAMPS.brick, fenceTile: STONE_WALL_TILE, crop: tulips, animal: sheep },
  { accent: RAMPS.patina, fenceTile: PICKET_FENCE_TILE, crop: lavenderBushes, animal: pig },
];

export function drawWindmillArea(canvas: AreaCanvas): void {
  const { layout, palette, variant } = canvas;
  const { landmark, pathX } = layout;
  const { accent, fenceTile, crop, animal } = VARIANT_STYLES[variant];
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

  addBoundary(canvas, drawFence(canvas, fenceTile), addPropEffects(drawFarmGate(accent), palette));
  canvas.addObject(drawField(crop, palette), { x: -29, y: 53 });
  canvas.addObject(drawWindmill(accent, palette.hasSnow), landmark);
  canvas.addProp(hayBale, { x: 47, y: 118 });
  canvas.addProp(hayBale, { x: 50, y: 125 });
  canvas.addObject(animal, { x: 35, y: 116 });
  canvas.addObject(animal, { x: 37, y: 131 });
  for (const lamp of layout.lamps) canvas.addProp(lantern, lamp);
}

import { AREA_HEIGHT, AREA_WIDTH } from '@/packages/sprites/garden-layout';

import { lantern } from '../decor/furniture';
import { drawCottage } from '../landmarks/cottage';
import { drawShadowedGrid } from '../outlined-grid';
import { cat } from '../scenery/animals';
import { PICKET_FENCE_TILE } from '../scenery/boundaries';
import { addTrunk, drawCanopy } from '../scenery/foliage';
import { birdbath, snowman, swing, woodpile } from '../scenery/props';

import { AreaCanvas } from './area-canvas';
import { drawPaving, tracePath } from './paths';
import { addBush, drawFence } from './planting';

const PLAZA = { x: 0, y: 127, radiusX: 18, radiusY: 14 };

export function drawCottageArea(canvas: AreaCanvas): void {
  const { layout, palette, random } = canvas;
  const door = layout.landmark;
  drawPaving(canvas, 'cobbles', [
    ...tracePath([
      door,
      { x: door.x, y: 35 },
      { x: 0, y: 37 },
      { x: 0, y: 62 },
      { x: 0, y: AREA_HEIGHT },
    ]),
    PLAZA,
  ]);

  canvas.addObject(drawFence(canvas, PICKET_FENCE_TILE, AREA_WIDTH), { x: 0, y: 6 });
  canvas.addObject(drawCottage(palette.hasSnow), door);
  canvas.addProp(woodpile, { x: -54, y: 24 });
  canvas.addObject(cat, { x: -13, y: 29 });
  canvas.addObject(addTrunk(drawCanopy(46, 36, palette.canopies[0], random)), { x: 39, y: 24 });
  canvas.addProp(swing, { x: 27, y: 23 });
  canvas.addProp(birdbath, { x: PLAZA.x, y: PLAZA.y + 4 });
  for (const lamp of layout.lamps) canvas.addProp(lantern, lamp);

  if (palette.hasSnow) {
    canvas.addObject(drawShadowedGrid(snowman), { x: 15, y: 33 });
  } else {
    addBush(canvas, { x: 12, y: 15 });
  }
}

import { AREA_HEIGHT, AREA_WIDTH } from '@/packages/sprites/garden-layout';

import { addOutline, type Ellipse, fillEllipse, mapPixels, Raster } from '../../lib';
import { drawGrid, RAMPS } from '../../palette';
import { lantern } from '../decor/furniture';
import { duck, duckling } from '../scenery/animals';
import { drawFlowerArch } from '../scenery/boundaries';
import { drawHedge } from '../scenery/foliage';
import { boulder, reeds, rowboat } from '../scenery/props';

import { AreaCanvas } from './area-canvas';
import { drawPaving, tracePath } from './paths';
import { addBoundary, BOUNDARY_WIDTH } from './planting';

const POND_SHAPES: Ellipse[] = [
  { x: -8, y: 88, radiusX: 27, radiusY: 19 },
  { x: 10, y: 96, radiusX: 25, radiusY: 18 },
  { x: -14, y: 101, radiusX: 19, radiusY: 11 },
  { x: 16, y: 82, radiusX: 16, radiusY: 10 },
];
const BANK_HEIGHT = 2;
const BRIDGE_BOTTOM = 119;
const BRIDGE_SECTION_COUNT = 6;
const BOAT_RAMPS = [RAMPS.brick, RAMPS.patina];
const RIPPLE_POINTS = [
  { x: -26, y: 88 },
  { x: -12, y: 77 },
  { x: 24, y: 94 },
  { x: 14, y: 110 },
  { x: -20, y: 108 },
  { x: 13, y: 96 },
];
const LILY_PAD_POINTS = [
  { x: -26, y: 103 },
  { x: -14, y: 108 },
  { x: 27, y: 103 },
  { x: -21, y: 82 },
];

const BRIDGE_SECTION_GRID = `
  .55..........55.
  5995555555555995
  5875999999985875
  5875888888875875
  .585666666666585
  .585999899985585
  .585888888875585
  .585666666666585
  .585999999885585
  .585888878875585
`;
const LILY_PAD_GRID = `
  ...e.d..
  .33dYc2.
  3443cc22
  .322.21.
`;
const RIPPLE_GRID = '.eee... d...ddd';
const ICE_GLINT_GRID = '...e..d ..e..d. .e..d.. e......';

function drawWater(canvas: AreaCanvas): void {
  const { water, path, ground } = canvas.palette;
  const mask = new Raster(AREA_WIDTH, AREA_HEIGHT);
  for (const shape of POND_SHAPES) fillEllipse(mask, canvas.convertToGround(shape), water.base);
  const surface = mapPixels(mask, (color, x, y) => {
    if (!mask.getPixel(x, y - BANK_HEIGHT)) return path.outline;
    if (!mask.getPixel(x - 1, y - BANK_HEIGHT - 2 - ((x + y) % 2))) return water.shadow;
    return mask.getPixel(x + 1, y + 1) ? color : water.light;
  });
  canvas.ground.drawRaster(addOutline(addOutline(surface, path.shadow), ground.highlight));
}

function drawBridge(): Raster {
  const section = drawGrid(BRIDGE_SECTION_GRID);
  const step = section.height - 2;
  const bridge = new Raster(section.width, step * BRIDGE_SECTION_COUNT + 5);
  for (let top = 0; top < bridge.height; top += step) bridge.drawRaster(section, 0, top);
  return bridge;
}

export function drawPondArea(canvas: AreaCanvas): void {
  const { layout, palette, random, variant } = canvas;
  drawPaving(
    canvas,
    'dirt',
    tracePath([
      { x: 0, y: 0 },
      { x: 0, y: AREA_HEIGHT },
    ]),
  );
  drawWater(canvas);
  const ripple = drawGrid(palette.hasSnow ? ICE_GLINT_GRID : RIPPLE_GRID, palette.water);
  for (const point of RIPPLE_POINTS) canvas.drawDecal(ripple, point);
  if (!palette.hasSnow) {
    for (const point of LILY_PAD_POINTS)
      canvas.drawDecal(drawGrid(LILY_PAD_GRID, RAMPS.pink), point);
  }
  canvas.drawDecal(drawBridge(), { x: 0, y: BRIDGE_BOTTOM });

  addBoundary(
    canvas,
    drawHedge(BOUNDARY_WIDTH + 4, palette.hedge, random),
    drawFlowerArch(palette, random),
  );
  canvas.addProp({ ...rowboat, primary: BOAT_RAMPS[variant] }, { x: 19, y: 89 });
  canvas.addObject(duck, { x: -23, y: 97 });
  canvas.addObject(duckling, { x: -14, y: 98 });
  canvas.addProp(reeds, { x: -30, y: 79 });
  canvas.addProp(reeds, { x: 28, y: 113 });
  canvas.addProp(boulder, { x: 28, y: 75 });
  canvas.addProp(boulder, { x: -44, y: 124 });
  for (const lamp of layout.lamps) canvas.addProp(lantern, lamp);
}

import { AREA_HEIGHT } from '@/packages/sprites/garden-layout';

import { type Ellipse, mirrorRaster, type Ramp, Raster } from '../../lib';
import { drawGrid, RAMPS } from '../../palette';
import { lantern } from '../decor/furniture';
import { duck, duckling, swan } from '../scenery/animals';
import { drawFlowerArch } from '../scenery/boundaries';
import { drawHedge } from '../scenery/foliage';
import { boulder, reeds, rowboat } from '../scenery/props';

import { AreaCanvas } from './area-canvas';
import { drawPaving, tracePath } from './paths';
import { addBoundary, BOUNDARY_WIDTH } from './planting';
import { drawWater } from './water';

const POND_SHAPES: Ellipse[] = [
  { x: -8, y: 88, radiusX: 27, radiusY: 19 },
  { x: 10, y: 96, radiusX: 25, radiusY: 18 },
  { x: -14, y: 101, radiusX: 19, radiusY: 11 },
  { x: 16, y: 82, radiusX: 16, radiusY: 10 },
];
const BRIDGE_BOTTOM = 119;
const BRIDGE_SECTION_COUNT = 6;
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

/** `a`-`e` index the railing. */
const BRIDGE_SECTION_GRID = `
  .aa............aa.
  aeda7777777777aeda
  adca8999999999adca
  acba8999989999acba
  .ada8888888888ada.
  .ada7777777777ada.
  .ada8999999899ada.
  .ada8998999999ada.
  .aca8888888888aca.
  .aaa7777777777aaa.
`;
const LILY_PAD_GRID = `
  ...e.d..
  .33dYc2.
  3443cc22
  .322.21.
`;
const KOI_GRID = `
  ...w.....
  .wcwwc..c
  wccwccwcw
  .uwuuuu.w
`;
const RIPPLE_GRID = '.eee... d...ddd';
const ICE_GLINT_GRID = '...e..d ..e..d. .e..d.. e......';

function drawBridge(railing: Ramp): Raster {
  const section = drawGrid(BRIDGE_SECTION_GRID, railing);
  const step = section.height - 2;
  const bridge = new Raster(section.width, step * BRIDGE_SECTION_COUNT + 5);
  for (let top = 0; top < bridge.height; top += step) bridge.drawRaster(section, 0, top);
  return bridge;
}

function addRowboatAndDucks(canvas: AreaCanvas): void {
  canvas.addProp(rowboat, { x: 20, y: 89 });
  canvas.addObject(duck, { x: -23, y: 97 });
  canvas.addObject(duckling, { x: -14, y: 98 });
}

function addKoi(canvas: AreaCanvas): void {
  canvas.drawDecal(drawGrid(KOI_GRID, RAMPS.scarlet), { x: -21, y: 96 });
  canvas.drawDecal(mirrorRaster(drawGrid(KOI_GRID, RAMPS.orange)), { x: 17, y: 84 });
  canvas.drawDecal(drawGrid(KOI_GRID, RAMPS.maple), { x: 25, y: 91 });
  canvas.drawDecal(drawGrid(KOI_GRID, RAMPS.scarlet), { x: 16, y: 105 });
}

function addSwans(canvas: AreaCanvas): void {
  canvas.addObject(swan, { x: 20, y: 91 });
  canvas.addObject(mirrorRaster(swan), { x: -20, y: 98 });
}

const VARIANT_STYLES = [
  { surface: 'dirt', railing: RAMPS.wood, addFeature: addRowboatAndDucks },
  { surface: 'cobbles', railing: RAMPS.scarlet, addFeature: addKoi },
  { surface: 'cobbles', railing: RAMPS.white, addFeature: addSwans },
] as const;

export function drawPondArea(canvas: AreaCanvas): void {
  const { layout, palette, random, variant } = canvas;
  const { surface, railing, addFeature } = VARIANT_STYLES[variant];
  drawPaving(
    canvas,
    surface,
    tracePath([
      { x: 0, y: 0 },
      { x: 0, y: AREA_HEIGHT },
    ]),
  );
  drawWater(canvas, POND_SHAPES, palette.water);
  const ripple = drawGrid(palette.hasSnow ? ICE_GLINT_GRID : RIPPLE_GRID, palette.water);
  for (const point of RIPPLE_POINTS) canvas.drawDecal(ripple, point);
  if (!palette.hasSnow) {
    const lilyPad = drawGrid(LILY_PAD_GRID, RAMPS.pink);
    for (const point of LILY_PAD_POINTS) canvas.drawDecal(lilyPad, point);
  }
  canvas.drawDecal(drawBridge(railing), { x: 0, y: BRIDGE_BOTTOM });

  addBoundary(
    canvas,
    drawHedge(BOUNDARY_WIDTH + 4, palette.hedge, random),
    drawFlowerArch(palette, random),
  );
  addFeature(canvas);
  canvas.addProp(reeds, { x: -30, y: 79 });
  canvas.addProp(reeds, { x: 28, y: 113 });
  canvas.addProp(boulder, { x: 28, y: 75 });
  canvas.addProp(boulder, { x: -44, y: 124 });
  for (const lamp of layout.lamps) canvas.addProp(lantern, lamp);
}

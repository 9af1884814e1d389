import { addOutline, applyOpacity, fillEllipse, joinFrames, Raster, type SpriteSet } from '../lib';
import { COLORS, drawGrid, RAMPS } from '../palette';

import { drawSailStrip } from './landmarks/windmill-sails';
import { drawOutlinedGrid } from './outlined-grid';

const { indigo, orange } = RAMPS;

const SPARKLE_GRIDS = [
  `
  ...z...
  ..zYz..
  .zyYyz.
  zYYwYYz
  .zyYyz.
  ..zYz..
  ...z...
  `,
  `
  .......
  ...z...
  ..zYz..
  .zYwYz.
  ..zYz..
  ...z...
  .......
  `,
];

const ALERT_BUBBLE_GRID = `
  .dddddc.
  dddkkccc
  ddckkccc
  dcckkccc
  dccccccb
  ccckkcbb
  .cccbbb.
  ...cb...
`;

const TURN_BUBBLE_GRID = `
  .wwwwwww.
  wwwwwwwwN
  wwkwkwkwN
  wwwwwwwNN
  .NNNNNNN.
  ...NO....
`;

const SLEEP_GRID = `
  .............
  .......bbbbb.
  ..........b..
  .........b...
  .bbbb...b....
  ...b...bbbbb.
  ..b..........
  .bbbb........
  .............
`;

const PLOT_CURSOR_GRID = `
  eeee........eeee
  ed............de
  e..............e
  ${'................\n'.repeat(13)}
  e..............e
  ed............de
  eeee........eeee
`;

const PLOT_TARGET_GRID = `
  .bb.bb..bb.bb.
  b............b
  b.....bb.....b
  ......bb......
  b...bbbbbb...b
  b...bbbbbb...b
  ......bb......
  b.....bb.....b
  b............b
  .bb.bb..bb.bb.
`;

const SMOKE_FRAME_COUNT = 6;
const SMOKE_HEIGHT = 20;

function drawSmokeFrame(frameIndex: number): Raster {
  const frame = new Raster(14, SMOKE_HEIGHT);
  for (let rise = frameIndex; rise < SMOKE_HEIGHT - 3; rise += SMOKE_FRAME_COUNT) {
    const radius = rise < SMOKE_HEIGHT / 2 ? 2 : 3;
    const center = { x: 7 + Math.round(rise ** 2 / 70), y: SMOKE_HEIGHT - 1 - rise };
    fillEllipse(
      frame,
      { ...center, radiusX: radius, radiusY: radius },
      applyOpacity(COLORS.white, 1 - rise / 22),
    );
  }
  return frame;
}

function drawFirefly(): Raster {
  const firefly = new Raster(5, 5);
  for (const radius of [2.5, 1.2]) {
    fillEllipse(firefly, { x: 2.5, y: 2.5, radiusX: radius, radiusY: radius }, '#e4ff7a40');
  }
  return firefly.setPixel(2, 2, '#fbffc9');
}

export const effectSprites: SpriteSet = {
  'effect/sparkle': joinFrames(SPARKLE_GRIDS.map((grid) => drawGrid(grid))),
  'effect/alert-bubble': drawOutlinedGrid({ grid: ALERT_BUBBLE_GRID, primary: orange }),
  'effect/turn-bubble': drawOutlinedGrid({ grid: TURN_BUBBLE_GRID }),
  'effect/sleep': addOutline(drawGrid(SLEEP_GRID, indigo), COLORS.white),
  'effect/plot-cursor': drawOutlinedGrid({ grid: PLOT_CURSOR_GRID, primary: indigo }),
  'effect/plot-target': new Raster(14, 10)
    .fillRect(1, 1, 12, 8, '#ffffffa0')
    .drawRaster(drawGrid(PLOT_TARGET_GRID, indigo)),
  'effect/smoke': joinFrames(
    Array.from({ length: SMOKE_FRAME_COUNT }, (_, index) => drawSmokeFrame(index)),
  ),
  'effect/sails': drawSailStrip(),
  'effect/firefly': drawFirefly(),
};

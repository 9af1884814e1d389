import { Raster } from '../lib';
import { drawGrid, RAMPS } from '../palette';

import { BODY_TOP, CENTER_X, createFrame, createLayer } from './frame';

/** By sprout level. The stem is in the center column, and its last row sinks into the head or hat. */
export const SPROUTS = {
  1: drawGrid(`
    ........0000.
    .......044430
    ......0433320
    ......0332210
    .....0220000.
    .....020.....
    .....010.....
    `),
  2: drawGrid(`
    .000...000.
    04430.04430
    03332033320
    .022232210.
    ..0002000..
    ....020....
    ....010....
    `),
  3: drawGrid(`
    ..00...00..
    .0440.0430.
    ..0330320..
    .000020000.
    04430204430
    03332233320
    .022232210.
    ..0002000..
    ....020....
    ....010....
    `),
  4: drawGrid(
    `
    ....aaa....
    ...aedca...
    ...adcba...
    ...acbba...
    .000a2a000.
    04430204430
    03332233320
    .022232210.
    ..0002000..
    ....020....
    ....010....
    `,
    RAMPS.blossom,
  ),
  5: drawGrid(
    `
    .....aaa.....
    ...aaedeaa...
    ..aeddcddda..
    ..addYyycca..
    ...acyygba...
    .00addacca00.
    0443aa2aa4430
    0333320333320
    .02222322210.
    ..000020000..
    .....010.....
    `,
    RAMPS.blossom,
  ),
};

function findRootRow(hat: Raster): number {
  for (let y = 0; y < BODY_TOP; y++) {
    if (hat.getPixel(CENTER_X, y)) return y;
  }
  return BODY_TOP;
}

/** Positions `sprout` on top of `hat`, or on the head where the hat leaves the center free. */
export function drawSproutLayer(sprout: Raster, hat: Raster): Raster {
  return createLayer(sprout, findRootRow(hat) + 1);
}

export function drawHeadwear(sprout: Raster, hat = createFrame()): Raster {
  return createFrame().drawRaster(hat).drawRaster(drawSproutLayer(sprout, hat));
}

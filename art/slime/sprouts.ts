import { drawGrid, RAMPS } from '../palette';

/** By sprout level. The stem is in the center column, and its last row sinks into the head or hat. */
export const SPROUTS = {
  1: drawGrid(`
    .....000.
    ....04430
    ...043320
    ...03220.
    ...0200..
    ...010...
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

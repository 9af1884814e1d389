import {
  type Color,
  createRampLegend,
  drawGroundShadow,
  parseGrid,
  type Ramp,
  Raster,
} from '../lib';
import { COLORS, drawGrid, RAMPS } from '../palette';

import { BODY_BOTTOM, CENTER_X, createFrame, createLayer, HAND_X } from './frame';

interface BodyPalette {
  ramp: Ramp;
  cheekColor: Color;
}

export const BODY_PALETTES = {
  green: { ramp: RAMPS.green, cheekColor: COLORS.blush },
  teal: { ramp: RAMPS.teal, cheekColor: COLORS.blush },
  blue: { ramp: RAMPS.blue, cheekColor: COLORS.blush },
  indigo: { ramp: RAMPS.indigo, cheekColor: COLORS.blush },
  purple: { ramp: RAMPS.purple, cheekColor: RAMPS.pink.light },
  pink: { ramp: RAMPS.pink, cheekColor: '#ee527d' },
  red: { ramp: RAMPS.red, cheekColor: '#ffb8b0' },
  orange: { ramp: RAMPS.orange, cheekColor: RAMPS.red.base },
  yellow: { ramp: RAMPS.yellow, cheekColor: '#ff8f7d' },
  white: { ramp: RAMPS.white, cheekColor: COLORS.blush },
} satisfies Record<string, BodyPalette>;

const BODY_GRID = `
  .......aaaaaaa.......
  .....aadddddccaa.....
  ....adeeddcccccca....
  ...adeeedcccccccca...
  ..addeddcccccccccba..
  .adddcccccccccccccba.
  .addccccccccccccccba.
  addccccccccccccccccba
  adcccccccccccccccccba
  accpppcccccccccpppcba
  acccccccccccccccccbba
  accccccccccccccccbbba
  abcccccccccccccbbbbca
  abbbcccccccccbbbbbcda
  .abbbbbbbbbbbbbccdda.
  ..aaaaaaaaaaaaaaaaa..
  `;

const HAND_GRID = `
  .aaa.
  aedca
  adcca
  accba
  .aaa.
  `;

export function drawBody({ ramp, cheekColor }: BodyPalette): Raster {
  const body = parseGrid(BODY_GRID, { ...createRampLegend('abcde', ramp), p: cheekColor });
  return createLayer(body, BODY_BOTTOM);
}

/** The hand that covers a weapon's grip. */
export function drawHand({ ramp }: BodyPalette): Raster {
  return createLayer(drawGrid(HAND_GRID, ramp), BODY_BOTTOM - 2, HAND_X);
}

export function drawBodyShadow(): Raster {
  const frame = createFrame();
  drawGroundShadow(frame, { x: CENTER_X + 0.5, y: BODY_BOTTOM - 0.5, radiusX: 11.5, radiusY: 1.9 });
  return frame;
}

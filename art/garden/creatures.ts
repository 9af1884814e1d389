import type { CreatureKind } from '@/packages/api/types';

import { joinFrames, type Ramp, type SpriteSet } from '../lib';
import { drawGrid, RAMPS } from '../palette';

const { blue, gold, orange, pink, scarlet, yellow } = RAMPS;

/** Two frames that face right, in three color variants. */
const CREATURES: Record<CreatureKind, { ramps: [Ramp, Ramp, Ramp]; grids: [string, string] }> = {
  butterfly: {
    ramps: [orange, blue, pink],
    grids: [
      `
      aa...aa
      aeb.bda
      adckcca
      .ackba.
      .adada.
      ..a.a..
      `,
      `
      .......
      ..a.a..
      .adada.
      .ackca.
      ..aka..
      .......
      `,
    ],
  },
  bee: {
    ramps: [yellow, gold, yellow],
    grids: [
      `
      ..vv.v.
      ..vwvw.
      .adkdda
      kdckcka
      .abkbba
      ..aaaa.
      `,
      `
      .......
      .vwwv..
      .avwdda
      kdckcka
      .abkbba
      ..aaaa.
      `,
    ],
  },
  bird: {
    ramps: [blue, scarlet, yellow],
    grids: [
      `
      ..aa.......
      ..ada.aaa..
      ..adcaddca.
      aa.acbdckgg
      acaacccwwa.
      .abccwwwa..
      ..aaaaaa...
      ...........
      `,
      `
      ...........
      ......aaa..
      .....addca.
      aa.aaddckgg
      acadcccwwa.
      .abdcbwwa..
      ..adbaaa...
      ..aaa......
      `,
    ],
  },
};

export const creatureSprites: SpriteSet = Object.fromEntries(
  Object.entries(CREATURES).flatMap(([kind, { ramps, grids }]) =>
    ramps.map((ramp, variant) => [
      `creature/${kind}-${variant}`,
      joinFrames(grids.map((grid) => drawGrid(grid, ramp))),
    ]),
  ),
);

import { addOutline, drawShadedBlob, type Ramp, type Random, Raster } from '../../lib';
import { drawGrid, RAMPS } from '../../palette';
import type { SeasonPalette } from '../seasons';

import { addBlossoms } from './foliage';

export const PICKET_FENCE_TILE = drawGrid(
  `
  ..7...
  .7e7..
  7eed7.
  7eed77
  7edd7d
  7edd77
  7edd7.
  7edd77
  7ddc7c
  7ccb77
  .666..
`,
  RAMPS.cream,
);

export const RAIL_FENCE_TILE = drawGrid(`
  .55.........
  5995........
  588555555555
  587599999998
  587577777776
  587555555555
  587599899988
  587577777766
  576555555555
  .55.........
`);

export const STONE_WALL_TILE = drawGrid(`
  .mmmm.mmmmmm
  mNNNOmNN33Om
  mOOOomOO2oom
  nnnnnnnnnnnn
  OonNOOonNOOO
  oonOooonOooo
  nnnnnnnnnnnn
  nOoon2Ooonoo
  mmmmmmmmmmmm
`);

export const BRICK_WALL_TILE = drawGrid(
  `
  mmmmmmmmmm
  NNNNONNNNO
  oooonoooon
  bbbbabbbba
  ddcbdddcbd
  ccbbcccbbc
  dbdddcbddc
  cbcccbbccb
  aaaaaaaaaa
  `,
  RAMPS.brick,
);

export const BAMBOO_FENCE_TILE = drawGrid(
  `
  .aa...
  aedaaa
  adcaed
  adcadc
  767777
  656666
  adcabb
  abbadc
  adcadc
  acbacb
  aaaaaa
  `,
  RAMPS.straw,
);

const ARCH_WIDTH = 30;
const ARCH_HEIGHT = 28;
const ARCH_RADIUS = 10.5;

export function drawFlowerArch(palette: SeasonPalette, random: Random): Raster {
  const arch = new Raster(ARCH_WIDTH, ARCH_HEIGHT);
  const springY = ARCH_RADIUS + 4;
  for (const y of [4.4, 6, 9, 12.5, 16, 20, 23.5]) {
    const offsetX = Math.sqrt(ARCH_RADIUS ** 2 - Math.max(springY - y, 0) ** 2);
    for (const x of [ARCH_WIDTH / 2 - offsetX, ARCH_WIDTH / 2 + offsetX]) {
      drawShadedBlob(arch, { x, y, radiusX: 3.5, radiusY: 3.4 }, palette.hedge, {
        random,
        brightnessOffset: 0.3 - y / 28,
      });
    }
  }
  return addBlossoms(
    addOutline(arch, palette.hedge.outline),
    palette.flowerColors.slice(1),
    random,
  );
}

/** A timber gateway with pennants in `accent`. */
export function drawFarmGate(accent: Ramp): Raster {
  return drawGrid(
    `
    999999999999999999999998
    887888887888888788887877
    .76.dcb.wwN..Yyg.dcb.76.
    .87.ccb.wNO..ygg.ccb.87.
    .87..b...O....z...b..87.
    ${'.87..................87.\n'.repeat(14)}
    8876................8876
    `,
    accent,
  );
}

export function drawTorii(): Raster {
  return drawGrid(
    `
    DC........................CB
    .DDDDDDDDDDDDDDDDDDDDDDDCCB.
    ..dddddddddddddddddddddccb..
    ...bbbbbbbbbbbbbbbbbbbbbb...
    .....cb......yg......cb.....
    .....cb......gz......cb.....
    ..dddddddddddddddddddddccb..
    ..bbbcbbbbbbbbbbbbbbbcbbbb..
    ${'.....dc..............dc.....\n'.repeat(13)}
    ....DCCB............DCCB....
    ....CCBB............CCBB....
    `,
    RAMPS.scarlet,
    RAMPS.charcoal,
  );
}

import { RAMPS } from '../../palette';
import type { GridSource } from '../outlined-grid';

export const birdbath: GridSource = {
  grid: `
    ..NNNNOOOOOo..
    .NuuuuuuuuuuO.
    NvvVVvvvvVvvvo
    NNvvvvvVvvvvon
    .ONNNOOOOOoon.
    ..ooooonnnnn..
    .....Oonn.....
    .....NOon.....
    .....NOon.....
    ....NOOoon....
    ...OOoooonn...
  `,
};

export const boulder: GridSource = {
  grid: `
    ...NNOO...
    .33NOOOo..
    322OOOoon.
    NOOOOooonn
    OOoooonnnn
    .oonnnnnn.
  `,
};

export const standingStone: GridSource = {
  grid: `
    ..NNO...
    .NNOOo..
    .NOOoon.
    .NOOoon.
    NOOoOonn
    NOOooonn
    33Ooonnn
    2232nn22
  `,
};

export const woodpile: GridSource = {
  grid: `
    ....998....
    ....978....
    ..998.998..
    ..978.978..
    998.998.998
    978.978.978
    887.887.887
  `,
};

export const hayBale: GridSource = {
  primary: RAMPS.straw,
  grid: `
    .eed7eeed7dd.
    eded7dedd7ddc
    dddd7dddd7dcc
    cccc6cbcc6ccb
    cbcc6cccc6cbb
    cccb6ccbc6bbb
    .bbb6bbbb6bb.
  `,
};

export const ladder: GridSource = {
  grid: `
    ..9...8
    ..99988
    ..9...8
    .9...8.
    .9...8.
    .99988.
    .9...8.
    .9...8.
    9...8..
    99988..
    9...8..
    8...7..
  `,
};

/** `primary` is the fruit. */
export const FRUIT_BASKET_GRID = `
  ..dc.dc.
  .dcbdcbc
  99999988
  87878776
  .787876.
  .877766.
`;

export const rowboat: GridSource = {
  primary: RAMPS.brick,
  grid: `
    ....99999999999..
    ..996669666696668
    99667779777797778
    d9997779777797788
    .dcc999999999888b
    ..ccccccccccccbb.
    ....bbbbbbbbbbb..
  `,
};

export const reeds: GridSource = {
  grid: `
    ....98...
    ....87...
    98..76...
    87..0..98
    76..0..87
    .0..0..0.
    .43.3.32.
    ..33232..
  `,
};

export const bambooCane: GridSource = {
  grid: `
    .....443
    ...433..
    ...43...
    443.2...
    ..398...
    ...43...
    ...43.43
    ...3233.
    ...98...
    ...43...
    44.43...
    .3332...
    ...98...
    ...43...
    ...43...
    ...32...
    ...98...
    ...32...
    ...21...
  `,
};

export const swing: GridSource = {
  grid: `
    .5....5.
    .5....5.
    .5....5.
    .5....5.
    .5....5.
    .5....5.
    .5....5.
    .5....5.
    .5....5.
    .5....5.
    99999988
    ........
    ........
  `,
};

export const signpost: GridSource = {
  grid: `
    999999999998
    988338833887
    988832238887
    988881188887
    777777777776
    .....76.....
    .....87.....
    .....87.....
  `,
};

export const snowman: GridSource = {
  primary: RAMPS.scarlet,
  secondary: RAMPS.orange,
  grid: `
    .....dcb.....
    ....dccbb....
    ....wwwwN....
    ...wwkwkNO...
    ...wwwCCCB...
    5...wwwNO...5
    .5.dccccbb.5.
    ..5wwwwcbO5..
    ..wwwwkcbNO..
    ..wwwwwwNNO..
    ..wwwwkNNOO..
    ...NNNNOOO...
  `,
};

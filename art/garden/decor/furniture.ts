import { RAMPS } from '../../palette';
import type { GridSource } from '../outlined-grid';

export const bench: GridSource = {
  primary: RAMPS.wood,
  secondary: RAMPS.patina,
  grid: `
    ..D........C..
    .eeeeeeeeeedd.
    .ddddddddddcc.
    ..C........B..
    .eeeeeeeeeedd.
    .ddddddddddcc.
    EDB........BDC
    DeeeeeeeeeeedB
    CeeeeeeeeedddB
    CccccccccccbbB
    .CB........CB.
    .CB........CB.
    DC..........CB
  `,
};

export const lantern: GridSource = {
  grid: `
    ...on...
    ..oonn..
    .oonnnn.
    nnnnmmmm
    .nYYYym.
    .nYwYym.
    .nYYyzm.
    .nyyzzm.
    ..nnmm..
    ...on...
    ...nm...
    ...nm...
    ...nm...
    ...nm...
    ...on...
    ..onnm..
    .onnnmm.
  `,
};

export const mailbox: GridSource = {
  primary: RAMPS.blue,
  secondary: RAMPS.scarlet,
  grid: `
    ........DCC.
    ........CCB.
    ..ddddddO...
    .dbbdeddOcc.
    dbaabdccOccb
    dwwwwdccyccb
    dwCwOdcccccb
    dwwOOcbbbbbb
    .....87.....
    .....87.....
    .....87.....
    .....87.....
    ...3.87.3...
    ...238722...
  `,
};

export const wheelbarrow: GridSource = {
  primary: RAMPS.scarlet,
  secondary: RAMPS.pink,
  grid: `
    .......D...w..
    ....y.DYC.wyw.
    ...yYy3C433w..
    9..3z23322322.
    88eeeddddddddc
    .7.dcccccccbb.
    ....ccccccmmm.
    .....bbbbm998m
    .....5.55m9m7m
    .....5...m877m
    ....55....mmm.
  `,
};

export const telescope: GridSource = {
  primary: RAMPS.indigo,
  grid: `
    ..........Yy..
    ........edYyV.
    ......eeddyyWV
    ....YeddccbgVv
    ..edYydccbbgz.
    Yddcbgcbb.....
    ygbb.zon......
    ......nn......
    .....9887.....
    .....8..7.....
    ....9....8....
    ....8....7....
    ...9......8...
    ...8......7...
    ..y........g..
  `,
};

export const arcade: GridSource = {
  primary: RAMPS.purple,
  secondary: RAMPS.scarlet,
  grid: `
    dddddddddccb
    dYyCyYyCyYcb
    ccccccccccbb
    .ckkkkkkkkb.
    .ck3kkk3kkb.
    .ckk333kkwb.
    .ck3k3k3kkb.
    .ckkkkkkkkb.
    .ckkkVVkkkb.
    .ccDccccccb.
    deeneeyeVddc
    ccccccccccbb
    .bbbbbbbbbb.
    .dcccmmcccb.
    .dcccymcccb.
    .dcccmmcccb.
    .ccbbbbbbbb.
  `,
};

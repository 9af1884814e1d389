import { RAMPS } from '../../palette';
import type { GridSource } from '../outlined-grid';

export const bench: GridSource = {
  primary: RAMPS.wood,
  grid: `
    ...eeeeeedd...
    .eeddddddddcc.
    .dadadadadacb.
    .dadadadadacb.
    .dadadadadacb.
    9cbcbcbcbcbcb8
    8eeeeeeeeeddd7
    8dddddddddccc7
    7bbbbbbbbbbbb6
    76..........76
    76..........76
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
    98.3z23322322.
    .87ddddddddddc
    ...dcccccccbb.
    ....ccccccbb..
    ....7bbbbbnn..
    ....7..66nOon.
    ....7....noon.
    ...76.....nn..
  `,
};

export const telescope: GridSource = {
  primary: RAMPS.indigo,
  grid: `
    ...........Yy.
    .........ddyVV
    .......eddcyzV
    .....Yddccbbz.
    ...ddyzcbbb...
    .Yydcbzb......
    .yz.b.on......
    ......nn......
    .....8776.....
    .....8.76.....
    ....8..7.6....
    ....8..7.6....
    ...8...7..6...
    ...8...7..6...
    ..yz...z..yz..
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

import { RAMPS } from '../../palette';

import type { PlantSource } from './plant-source';

export const lotus: PlantSource = {
  foliageType: 'aquatic',
  primary: RAMPS.pink,
  isRigid: true,
  budding: `
    .....e......
    ....edc.....
    ....dcb.....
    ....ccb.....
    .....2......
    ..uuu2uuuu..
    .u4332vvvvu.
    .v322vv433v.
    ..vvvVvv2v..
  `,
  mature: `
    ......ed......
    ..e..eedc..d..
    ..ed.eddc.dc..
    ..eddbddbdcc..
    e..ddbYybcc..c
    dedcdcyzccbdcb
    .ddccdccbbccb.
    ..cccbbbbbbb..
    .uu44333322uu.
    uv4333222221vu
    vVvv22211vvvVv
    .vvvVvvvvvVvv.
  `,
};

export const bonsai: PlantSource = {
  foliageType: 'woody',
  primary: RAMPS.blue,
  isRigid: true,
  budding: `
    ....4433..
    ...433222.
    .43..71...
    4332.76...
    ..1776....
    ....76....
    .dddcccbb.
    ..ccbbbb..
  `,
  mature: `
    .....44433....
    ...444333322..
    ...332322211..
    ......761.....
    .4433..76.....
    4433322.76.43.
    32221177764332
    .....876.62211
    ....876.......
    ....8776......
    ...2877662....
    .eddddcccccbb.
    ..dccccbbbbb..
    ...b......b...
  `,
};

export const orchid: PlantSource = {
  foliageType: 'blade',
  primary: RAMPS.magenta,
  budding: `
    ....222...
    ...2...dc.
    ..2.dc.cb.
    ..2.cb....
    ..2.......
    ...2......
    443.2.433.
    .33222321.
    ...1211...
  `,
  mature: `
    .........ed...
    .....22eedddc.
    ...ed..edbYdc.
    .eedddc.dbbc..
    .edbYdc.dc.cb.
    ..dbbc......2.
    ..dc.cb....dc.
    ..2........cb.
    ..2...........
    ...2..........
    ....2.........
    .443.2..4433..
    43333224333221
    .22221122211..
    .....111......
  `,
};

export const flytrap: PlantSource = {
  foliageType: 'stem',
  primary: RAMPS.crimson,
  budding: `
    ...4433...
    ..433332..
    ..3wbwbw..
    ..232221..
    ....2.....
    .43.2..3..
    .3322.332.
    ...12221..
  `,
  mature: `
    ....444333....
    ..4443333332..
    .443dccccccb..
    .43cbw.w.w....
    .33ba.........
    .32ba.........
    .32bbb.w.w.w..
    ..22cdddddcc..
    ...22222211...
    .....21.......
    .....32.......
    .443..32..443.
    43333232433332
    .222122222221.
    .....1211.....
  `,
};

export const moonflower: PlantSource = {
  foliageType: 'vine',
  primary: RAMPS.indigo,
  secondary: RAMPS.teal,
  isRigid: true,
  budding: `
    .....e....
    ....edc...
    ....dec...
    ....cdb...
    .....B....
    .DC..B....
    DCCBB..DC.
    .BB.B.DCCB
    ....BB.B..
  `,
  mature: `
    .....eeed.....
    ...eeedc....Y.
    ..eeedc....YwY
    ..eedc......Y.
    .eeedc..Y.....
    .eeedc.YyY....
    .eeddc..z...d.
    ..eeddc.B..dc.
    ..dedddccddcb.
    ...cdddddcbb..
    .....cbbbb....
    .DDC..B.......
    DCCCB.B..DDC..
    .CBBBBB.DCCCB.
    ......CBBBBB..
    ......CB......
  `,
};

export const crystalBloom: PlantSource = {
  foliageType: 'crystal',
  primary: RAMPS.teal,
  secondary: RAMPS.purple,
  isRigid: true,
  budding: `
    ....e.....
    ...edc....
    ...edb....
    E..edb..D.
    DC.dcb.DC.
    .DCdcbDCB.
    .OOdcbCBn.
    ..oonnnn..
  `,
  mature: `
    ......ed......
    .....eedc...w.
    .w...ewdcb....
    ....eewdcb....
    ....eeddcb....
    E...eeddcb...D
    EDC.eddccb.EDC
    EEDC.ddcb.EDCB
    .EDCBddcbEDCB.
    .EDCBdccbDDCB.
    ..DCCBccDDCB..
    ed.DCBwYDCB.dc
    .ddcCBYyCBdcb.
    ..OOOooonnnn..
    ...oonnnnnn...
  `,
};

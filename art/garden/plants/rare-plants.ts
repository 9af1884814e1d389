import { RAMPS } from '../../palette';

import type { PlantSource } from './plant-source';

export const lotus: PlantSource = {
  seedlingType: 'aquatic',
  primary: RAMPS.pink,
  isRigid: true,
  emblem: '.c. cdc bcb vvv',
  young: `
    .....d......
    ....dcb.....
    ..uuu2uuuu..
    .u4332vvvvu.
    .v322vv433v.
    ..vvvVvv2v..
  `,
  budding: `
    .....ed.....
    ..e.eedc.d..
    ..edeedcdc..
    ..eddbdbcc..
    ...dcdccb...
    ..uucbbbuu..
    .u44333222u.
    vV3222211vVv
    .vvvVvvvvvv.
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
  seedlingType: 'woody',
  primary: RAMPS.blue,
  isRigid: true,
  emblem: '332 .6. .6. bbb',
  young: `
    ...433..
    ..43221.
    ...76...
    ..76....
    .ddccbb.
    ..cbbb..
  `,
  budding: `
    .....4433...
    ....433222..
    .....2761...
    .443..76....
    43322.76.43.
    .2117776.321
    ....876.....
    ....876.....
    .edddcccbb..
    ..dccbbbb...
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
  seedlingType: 'blade',
  primary: RAMPS.magenta,
  emblem: 'c.c cYb b.b .2.',
  young: `
    ...222...
    ..2...dc.
    ..2...cb.
    ...2.....
    443.2.433
    .3322232.
    ...121...
  `,
  budding: `
    ......ed....
    ...2eedddc..
    ..2.edbYdc..
    ..2..dbbc.2.
    ..2.dc.cb.dc
    ..2.......cb
    ...2........
    .443.2.4433.
    433322433221
    .222112211..
    ....111.....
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
  seedlingType: 'stem',
  primary: RAMPS.crimson,
  emblem: '322 cw. 322 .2.',
  young: `
    ..4433..
    .433332.
    .3wbwbw.
    .232221.
    ...2....
    43.2..3.
    .322232.
  `,
  budding: `
    ...44333....
    ..4433332...
    .43cccccb...
    .33bw.w.....
    .32a........
    .32bbw.w....
    ..22cddcc...
    ...22211....
    .43.32..43..
    4333232433..
    .221222221..
    ....121.....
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
  seedlingType: 'vine',
  primary: RAMPS.indigo,
  secondary: RAMPS.teal,
  isRigid: true,
  emblem: '.cb c.. c.. .bb',
  young: `
    ....e...
    ...edc..
    ...cdb..
    .DC.B...
    DCCBB.DC
    .BB.BDCB
    ...CB...
  `,
  budding: `
    ....eed.....
    ...eed....Y.
    ..eedc......
    ..eedc......
    ..eddc...d..
    ...dddccdc..
    ....ccbbb...
    .DC..B......
    DCCB.B..DDC.
    .BBBBB.DCCB.
    .....CBBBB..
    .....CB.....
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
  seedlingType: 'crystal',
  primary: RAMPS.teal,
  secondary: RAMPS.purple,
  isRigid: true,
  emblem: '.c. .cb CbB .B.',
  young: `
    ...e....
    ..edc...
    ..edb.D.
    .DdcbDC.
    OOdcbCBn
    .oonnnn.
  `,
  budding: `
    ....e.....
    ...edc....
    ...ewcb...
    ...edcb...
    E..edcb..D
    ED.ddcb.DC
    .DCdccbDCB
    .DCBdcbCB.
    .OOOdcbnn.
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

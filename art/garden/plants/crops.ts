import { RAMPS } from '../../palette';

import type { PlantSource } from './plant-source';

export const strawberry: PlantSource = {
  seedlingType: 'bush',
  primary: RAMPS.scarlet,
  emblem: '232 cYc ccb .b.',
  young: `
    ....w.....
    ...wyw....
    .43.w..43.
    4332.24332
    .21222.21.
    ...121....
  `,
  budding: `
    ...w........
    ..wyw43..w..
    .43w4332wyw.
    433223214w2.
    .2214332221.
    .323122323..
    .YY4.11dcb..
    .Y43...cYb..
    ..3.....b...
  `,
  mature: `
    ......w.......
    ..43.wyw.43...
    .43323w24332..
    4332143322221.
    .2143322112...
    .3232211.3232.
    dd2ccb21dd2ccb
    dYccYb11dYccYb
    cccccb..cccccb
    .cYbb....cYbb.
    ..bb......bb..
  `,
};

export const carrot: PlantSource = {
  seedlingType: 'blade',
  primary: RAMPS.orange,
  emblem: '2.2 ccb cb. b..',
  young: `
    ...4...
    4..3..3
    33.3.32
    .32222.
    ..dcb..
    ..ccb..
  `,
  budding: `
    ....43....
    43..43..43
    433.32.332
    .33.32.32.
    ..323222..
    ....22....
    ...ddcb...
    ..dedccb..
    ..dbdcbb..
    .677cb766.
  `,
  mature: `
    ......43......
    ..43..43..43..
    ..433.32.332..
    ...33.32.32...
    ....323222....
    ......22......
    ....dddccb....
    ...deddcccb...
    ...dbbdcccb...
    ....ddccbb....
    ....dcbbbb....
    ....dcccb.....
    .....dcbb.....
    .....bcb......
    ...677cb766...
  `,
};

export const pumpkin: PlantSource = {
  seedlingType: 'vine',
  primary: RAMPS.orange,
  isRigid: true,
  emblem: '.2. cbc cbc bbb',
  young: `
    .443....y.
    43332..yYy
    33221.2.g.
    .212.dbc..
    ...2dcbcb.
    .....cbb..
  `,
  budding: `
    .443........
    43332.76..3.
    .2212.76.2.2
    ...ddb6dc2..
    ..dedbdccb..
    ..ddcbdcbb..
    ..dccbccbb..
    ...cbbcbb...
  `,
  mature: `
    .443...76.....
    43332.76..33..
    .2212276.2..2.
    ..ddcb66dccb..
    .dedbdddcbccb.
    dedbdedccbccbb
    dddbdddccbccbb
    ddcbddcccbcbbb
    cccbccccbbcbbb
    .ccbbcccbbbbb.
    ...bb.bbb.b...
  `,
};

export const tomato: PlantSource = {
  seedlingType: 'stem',
  primary: RAMPS.scarlet,
  isRigid: true,
  emblem: '.2. dcb ccb .b.',
  young: `
    ...98...
    .4387.43
    43322332
    .2.87.2.
    43.22.dc
    32.21.cb
    ...21...
  `,
  budding: `
    .....98.....
    ...4387.43..
    ..433223332.
    ..2..87..2..
    .424.87.d2c.
    .432.22.dcb.
    .321.87.cbb.
    ....322.....
    .4332872443.
    ..22.22.332.
    .....21.....
    .....21.....
  `,
  mature: `
    ......98......
    ....4387.43...
    ...433223332..
    ..323.22.21...
    .d2cc.87.323..
    dwdccb82d2ccb.
    ddccbb2dwdccb.
    .cbbb.2ddccbb.
    ..43..22cbbb..
    .4332287......
    ..2323.2.443..
    ..d2cc2243332.
    .dwdccb7.221..
    .ddccbb2......
    ..cbbb21......
  `,
};

export const corn: PlantSource = {
  seedlingType: 'blade',
  primary: RAMPS.yellow,
  emblem: '.c. .cb 2c2 .2.',
  young: `
    ....4.....
    ....3.443.
    443.333..2
    ..332.....
    ....2.d...
    .43.23c...
    ...3222...
    ....21....
  `,
  budding: `
    .....9......
    ....988.....
    .....3..443.
    .443.3.33..2
    3..3332.....
    .....32..9..
    .....32.ed..
    ..43.324dc2.
    .3.33323c32.
    .....32332..
    .....322....
    ...4332.332.
    .....21.....
  `,
  mature: `
    ..9.9.8.......
    ...988........
    ....3.....98..
    443.3....edc..
    ..333...eddcb.
    ....32..dcdcb.
    ....32..edcdb.
    .44332..dcdcb.
    3...324.edcdb3
    ....3243dcdb32
    ....32.43dcb32
    ..4332.433b321
    .3..32..33221.
    ....32.3221...
    .44332221.....
    3..332..4332..
    ....21332...2.
  `,
};

export const watermelon: PlantSource = {
  seedlingType: 'vine',
  primary: RAMPS.scarlet,
  isRigid: true,
  emblem: '.c. ckc ccb 221',
  young: `
    ..y....443
    .yYy..4332
    ..g2.2.21.
    ..41412...
    ..31312...
  `,
  budding: `
    .......2.443
    ......2.4332
    ..414131..1.
    .44141312...
    4414313122..
    3313313121..
    .31321211.3.
    ..212111.2..
  `,
  mature: `
    ....22.443....
    ...2..43332...
    ..414413.11...
    .441443132....
    44143313221...
    4313331322d...
    331333132ddc..
    33132212ddkcc.
    .212221ddcccck
    ..1211dckcckcb
    ......wwccccwN
    ......33wwwN21
    .......332211.
  `,
};

export const grapevine: PlantSource = {
  seedlingType: 'woody',
  primary: RAMPS.purple,
  isRigid: true,
  emblem: '.22 cbc bcb .b.',
  young: `
    ....443.
    ...43332
    43..721.
    332.7.dc
    .2776.cb
    ...76...
    ..8766..
  `,
  budding: `
    ..443..443..
    .43332433322
    ..221762121.
    ..dc.76..dc.
    .dcbb.7.dcbb
    ..cb..76.cb.
    ..b..76...b.
    .....76.....
    ....8766....
  `,
  mature: `
    ..443...443...
    .43332.433322.
    43322176322132
    .21.2.76.1.2..
    .ecdc.76.ecdc.
    ecbcbb7.ecbcbb
    cbecdb76cbecdb
    dccbcb.7.dcbb.
    .bdcb..76cbdb.
    .cbbb..76.cb..
    ..cb..76..b...
    ......76......
    ..43.776......
    ..33277.......
    ....87766.....
  `,
};

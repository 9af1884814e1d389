import { RAMPS } from '../../palette';

import type { PlantSource } from './plant-source';

export const strawberry: PlantSource = {
  foliageType: 'bush',
  primary: RAMPS.scarlet,
  budding: `
    ...w........
    ..wyw43..w..
    .43w4332wyw.
    4332232143..
    .2214332332.
    ..11222111..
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
  foliageType: 'blade',
  primary: RAMPS.orange,
  budding: `
    ....4.....
    .4.433..3.
    433.3..332
    .32.2.32..
    ..22222...
    ...dcc....
    ...ccb....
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
  foliageType: 'vine',
  primary: RAMPS.orange,
  isRigid: true,
  budding: `
    .443....y...
    43332..yYy..
    33221.2.z...
    .212.44d3.3.
    ...24d43d232
    ....33d32...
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
  foliageType: 'stem',
  primary: RAMPS.scarlet,
  isRigid: true,
  budding: `
    ....98....
    ....87....
    ..4387....
    .43323.y..
    ..y.23332.
    ....8721..
    .44322....
    .43287.44.
    ....22.43.
    ..3321....
    ....21....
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
  foliageType: 'blade',
  primary: RAMPS.yellow,
  budding: `
    .....4......
    .....3..443.
    .443.3.33..2
    3..3323.....
    .....2......
    .....2.4d...
    ..43.2332...
    .3.33222....
    .....2.332..
    ....322...2.
    .....21.....
  `,
  mature: `
    ....9.9.8.....
    .....988......
    ......3..443..
    ..443.3.33..2.
    .3..3323...9..
    ......2...ed..
    ..9...2..edcb.
    ..ed..2..dcdb.
    .edcb.2..cdcb3
    .dcdb.2.4dcb32
    4cdcb.2.33b32.
    33cb4.223322..
    .33332222.....
    ..222.2..332..
    ...43.223...2.
    ..3.3221......
    ......21......
  `,
};

export const watermelon: PlantSource = {
  foliageType: 'vine',
  primary: RAMPS.scarlet,
  isRigid: true,
  budding: `
    ..y....443..
    .yYy..43332.
    ..z2.2.2221.
    ...41412....
    ..4314131.3.
    ...31312.2..
  `,
  mature: `
    ......22.43...
    .....2..4332..
    ...414131.1...
    .4414413312...
    44144133122...
    4314313312....
    331331dddddddd
    321321dkcckckc
    .2121.wcckccw.
    ..111.3wwwww2.
    .......32221..
  `,
};

export const grapevine: PlantSource = {
  foliageType: 'woody',
  primary: RAMPS.purple,
  isRigid: true,
  budding: `
    ..443..43...
    943332933298
    .8221762..7.
    .8.44.6...7.
    .8.43.7.43..
    .8....67332.
    .8...76...7.
    .8...76...7.
    .7..8766..6.
  `,
  mature: `
    ..443...443...
    .43332.43332..
    98322143322198
    .8.2.1332.2.7.
    .ecec.21.ec.7.
    ecbcbc.7ecbec.
    cbecbb.6cbecb.
    .ecbc.76.ecb..
    .8cb..7..cbb7.
    .8.b..76..b.7.
    .8.....7....7.
    .8.43..76...7.
    .8.332776...7.
    .8....76....7.
    .7...8766...6.
  `,
};

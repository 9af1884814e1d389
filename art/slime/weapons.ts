import { type Ramp, Raster } from '../lib';
import { drawGrid, RAMPS } from '../palette';

import { BODY_BOTTOM, createLayer, HAND_X } from './frame';

/** The hand covers the five rows above the last one, so the grip belongs there. */
function drawWeapon(grid: string, primary?: Ramp, secondary?: Ramp): Raster {
  return createLayer(drawGrid(grid, primary, secondary), BODY_BOTTOM - 1, HAND_X);
}

export const WEAPONS = {
  weapon_trowel: drawWeapon(`
    ...m...
    ..mwm..
    .mwNom.
    .mwNom.
    mwNOoom
    mwNnoom
    mNOnonm
    .mmnmm.
    ..mom..
    ..595..
    ..585..
    ..585..
    ..585..
    ..575..
    ..575..
    ..575..
    ..575..
    ...5...
    `),
  weapon_sword: drawWeapon(`
    ...m...
    ..mwm..
    .mwNom.
    .mwNom.
    .mwNom.
    .mwNom.
    .mwNom.
    .mwOom.
    .mNOom.
    ZZZZZZZ
    ZYyvygZ
    .ZZ6ZZ.
    ..565..
    ..565..
    ..565..
    ..565..
    ..ZyZ..
    ...Z...
    `),
  weapon_bug_net: drawWeapon(
    `
    ..aaa....
    .adccamm.
    adwOwbwNm
    adOwObNwm
    adwOwbwOm
    acOwObOwm
    .acbbawOm
    ..aa85Owm
    ...585wOm
    ...585mOm
    ...585.m.
    ...585...
    ...575...
    ...575...
    ...575...
    ...575...
    ...575...
    ...575...
    ....5....
    `,
    RAMPS.teal,
  ),
  weapon_hammer: drawWeapon(`
    .mmmmmmm.
    mwNNNNOom
    mNOOOOonm
    mOoooonnm
    .mmmmmmm.
    ...585...
    ...585...
    ...585...
    ...585...
    ...585...
    ...575...
    ...575...
    ...575...
    ...575...
    ....5....
    `),
  weapon_keyboard: drawWeapon(
    `
    .aaaaaaaaa...
    addddddddca..
    aCcwcwcwcwa..
    acwcwcwcwba..
    accccccccba..
    awcwwwwwcva..
    .aaaaaaaaa...
    .....mom.....
    .....mOm.....
    .....mOm.....
    .....mom.....
    .....mom.....
    .....mom.....
    .....mom.....
    .....mom.....
    ......m......
    `,
    RAMPS.charcoal,
    RAMPS.red,
  ),
  weapon_heart_wand: drawWeapon(
    `
    .aaa.aaa.
    aedcaccba
    adcccccba
    accccccba
    .acccbba.
    ..acbba..
    ...aba...
    ..ZyygZ..
    ...ZyZ...
    ...ZyZ...
    ...ZyZ...
    ...ZgZ...
    ...ZgZ...
    ...ZgZ...
    ...ZgZ...
    ....Z....
    `,
    RAMPS.pink,
  ),
  weapon_staff: drawWeapon(
    `
    ...aaa..Y
    Y.aedca..
    .aeedcba.
    .addccba.
    5acccbba5
    58abbba75
    .58aaa75.
    ..58875..
    ...585...
    ...585...
    ...5785..
    ...585...
    ...585...
    ...585...
    ...575...
    ...575...
    ...575...
    ...575...
    ...575...
    ....5....
    `,
    RAMPS.purple,
  ),
  weapon_laser_sword: drawWeapon(
    `
    ..b..
    .beb.
    bdwdb
    bdwdb
    bdwdb
    bdwdb
    bdwdb
    bdwdb
    bdwdb
    bdwdb
    bdwdb
    bdwdb
    mmmmm
    mNOnm
    .mkm.
    .mOm.
    .mkm.
    .mOm.
    .mom.
    .mmm.
    `,
    RAMPS.teal,
  ),
};

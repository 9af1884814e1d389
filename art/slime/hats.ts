import { createRamp, type Ramp, Raster } from '../lib';
import { drawGrid, RAMPS } from '../palette';

import { BODY_TOP, createLayer } from './frame';

const STRAW = createRamp('#6b4428', '#c8984c', '#e6bf6a', '#f7dd8f', '#fff3c2');

/** `overlap` is the number of body rows that the hat reaches down over. */
function drawHat(overlap: number, grid: string, primary: Ramp, secondary?: Ramp): Raster {
  return createLayer(drawGrid(grid, primary, secondary), BODY_TOP + overlap);
}

export const HATS = {
  hat_straw: drawHat(
    4,
    `
    ........AAAAAAA........
    ......AAEEEDDDCAA......
    .....AEEDDCDDDCCBA.....
    .....ADDCDDDCDCCBA.....
    .AAAAadccccccbbbbaAAAA.
    AEEEDEDDDCDDDCDDCDCCCBA
    .AACDCCDCCCDCCCCCCBBAA.
    ...AAAAAAAAAAAAAAAAA...
    `,
    RAMPS.red,
    STRAW,
  ),
  hat_beanie: drawHat(
    4,
    `
    .......aaaaa.......
    .....aaddcccaa.....
    ....adddcccccba....
    ...awwwwwwwNNOOa...
    ...addccccccbbba...
    .aaabbbbbbbbbbbaaa.
    aedcdcdcdcdcdccbcba
    addcdcdcdcdccbcbcba
    .aaaaaaaaaaaaaaaaa.
    `,
    RAMPS.brick,
  ),
  hat_headphones: drawHat(
    11,
    `
    ........AAAAAAAAA........
    ......AAEEEEDDDDDAA......
    .....AEDAAAAAAAAADCA.....
    ....AEAA.........AACA....
    ...ADA.............ACA...
    ..ADA...............ACA..
    .aaaA...............Aaaa.
    aedcA...............Addca
    adccA...............Accba
    adccA...............Accba
    accbA...............Accba
    abbbA...............Abbba
    .aaa.................aaa.
    `,
    RAMPS.red,
    RAMPS.stone,
  ),
  hat_cap: drawHat(
    4,
    `
    ...........aaaaa...........
    .........aaddcccaa.........
    ........adddccccbba........
    .......adwwdcccccbba.......
    ......addwwccccccbbba......
    .aaaaaaccccccccccbbba......
    adeedddddcabbbbbbbbba......
    .aaaaaaaaaaaaaaaaaaaa......
    `,
    RAMPS.blue,
  ),
  hat_flower_crown: drawHat(
    5,
    `
    .......m.......m.......
    ......mwm.....mwm......
    ...a.mwywm000mwywm.a...
    ..ada0mwm34332mwm0ada..
    .adyca3m0000000m3adyca.
    03aca00.........00aca20
    .00a...............a00.
    `,
    RAMPS.pink,
  ),
  hat_builder: drawHat(
    4,
    `
    ........aaaaa........
    ......aaaedcaaa......
    ....aaddbedcbccaa....
    ...adeddbddcbcccba...
    ...addccbddcbcccba...
    ..adcccccbbbccccbba..
    .aaccccccccccccbbbaa.
    aeeddddddddddddcccbba
    .aaaaaaaaaaaaaaaaaaa.
    `,
    RAMPS.yellow,
  ),
  hat_chef: drawHat(
    4,
    `
    .......mmmmm.......
    ..mmmmmwwwwNmmmmm..
    .mwwwwOwwwwwNOwwNm.
    mwwwwwwwwwwwwwwwNOm
    mwwwwwwwwwwwwwwNNOm
    .mNNwOwwwOwwwONNOm.
    ..mmNONNNONNNOOmm..
    ..mccccccccccbbbm..
    ..mmmmmmmmmmmmmmm..
    `,
    RAMPS.red,
  ),
  hat_wizard: drawHat(
    5,
    `
    .....aaaaaaaa..........
    ...aadddddccba.........
    ..ayaaaddcccbba........
    .ZYyZ.adcYccbba........
    ..ZZ..adYYYccbba.......
    .....adccYccccYba......
    ....aaddcccccbbbbaa....
    .aaadyYYyyyyyygggbbaaa.
    adddcccccccccccccbbbbba
    .aaaaaaaaaaaaaaaaaaaaa.
    `,
    RAMPS.indigo,
  ),
  hat_party: drawHat(
    4,
    `
    .....aaa.....
    ....adcba....
    ....aYyga....
    ...adccbba...
    ...aVVvvua...
    ..addcccbba..
    .aYYyyyyygga.
    awdwdwdwcwcwa
    .aaaaaaaaaaa.
    `,
    RAMPS.pink,
  ),
  hat_cat_ears: drawHat(
    4,
    `
    ..a...............a..
    .ada.............aca.
    .adda...........adca.
    .adpda.........adpba.
    .adppda.......adppba.
    .adpEpda.....acpEpba.
    .addppca.....acppbba.
    ..adcaa.......aacba..
    ...aa...........aa...
    `,
    RAMPS.white,
    RAMPS.pink,
  ),
  hat_crown: drawHat(
    4,
    `
    .Z.....Z.....Z.
    ZYZ...ZYZ...ZyZ
    ZYyZaaZYZaaZygZ
    ZYyyZZYyyZZyygZ
    ZYyyyYyyyyyyygZ
    ZyVvyydccyyVvgZ
    ZyvuyyccbyyvugZ
    ZgggggggggggzzZ
    .ZZZZZZZZZZZZZ.
    `,
    RAMPS.red,
  ),
  hat_pirate: drawHat(
    4,
    `
    ........aaaaaaa........
    ......aayyyyyggaa......
    .....ayddwwwwwcbga.....
    .aa.aydccwawawcbbga.aa.
    ayyaydcccwwwwwccbbgagga
    adcyccccccwcwcccbbbgbba
    .adcccccccccccccbbbbba.
    ..ayyyyyyyyyyyyggggga..
    ...aaaaaaaaaaaaaaaaa...
    `,
    RAMPS.crimson,
  ),
};

import { createRamp, type Ramp, Raster } from '../lib';
import { drawGrid, RAMPS } from '../palette';

import { BODY_BOTTOM, createLayer } from './frame';

const DENIM = createRamp('#1f2f5e', '#34529a', '#4672bf', '#6c9be0', '#b5d2f7');

/** The last row of `grid` lies one row below the body, for a hem that reaches the ground. */
function drawOutfit(grid: string, primary: Ramp, secondary?: Ramp): Raster {
  return createLayer(drawGrid(grid, primary, secondary), BODY_BOTTOM + 1);
}

export const OUTFITS = {
  outfit_scarf: drawOutfit(
    `
    .aa.................aa.
    addaaaaaaaaaaaaaaaaacba
    acddddddaddddddcccccbba
    .abcccbadcacccccbbbbba.
    ..aaaaaawwaaaaaaaaaaa..
    ......adcba............
    ......awcwa............
    .......aaa.............
    `,
    RAMPS.red,
  ),
  outfit_overalls: drawOutfit(
    `
    .AA.................AA.
    ADEAAaaa.......aaaAAECA
    AEDEDaeaaaaaaaaadaCECBA
    ADCDCaYeeeeddddcyaBCBBA
    .aaaaaddbeeeeebccaaaaa.
    .aedddddcbbbbbccccbbba.
    ..adcccccbaaacccbbbba..
    ...aaaaaaa...aaaaaaa...
    `,
    DENIM,
    RAMPS.red,
  ),
  outfit_bow_tie: drawOutfit(
    `
    aaa.....aaa
    adcaaaaadca
    adccadaccba
    acbaaaaabba
    aaa.....aaa
    ...........
    ...........
    `,
    RAMPS.red,
  ),
  outfit_hoodie: drawOutfit(
    `
    .......aaaaaaaaa.......
    .....aadddddddccaa.....
    ....addeddddcccccba....
    ...addddaaaaaaaccbba...
    ..adddaa.......aacbba..
    .addda...........acbba.
    .adca.............abba.
    addca.............acbba
    adca...............abba
    adca...............abba
    accba.............abbba
    .abbcaa.........aacbba.
    .aaabddaaaaaaaaaccbaaa.
    .adcaaabwbbbbbwbaaabba.
    .adcccccwcccccwcccbbba.
    ..abccccOcccccOccbbba..
    ...aaaaaaaaaaaaaaaaa...
    .......................
    `,
    RAMPS.indigo,
  ),
  outfit_raincoat: drawOutfit(
    `
    ........aaaaaaaaa........
    ......aaeedddddccaa......
    .....aeeddccccccccba.....
    ....addbbbbbbbbbbbcba....
    ...addbaaaaaaaaaaabbba...
    ..addba...........abbba..
    ..adba.............abba..
    ..adba.............abba..
    ..aca...............aba..
    ..aca...............aba..
    ..acba.............abba..
    .adabcaaaaaaaaaaaaacbaba.
    .addabbccccdacccbbbbacba.
    aeddccccccdcavuccccccbbba
    adcccbbbccdcaccccbbbcbbba
    acccccccccdcavuccccbbbbba
    .aaaaaaaaaaaaaaaaaaaaaaa.
    `,
    RAMPS.yellow,
  ),
  outfit_lab_coat: drawOutfit(
    `
    .mmmmmm.........mmmmmm.
    .mwwwNOmmmmmmmmmwwNNOm.
    .mwwwwwOmVacaVmwwucNOm.
    mwwOOOwwOmacamwwOOOONOm
    mNwwwwwwwOmamwwwwwNNOOm
    .mNNNNNNNNOmNNNNNOOOOm.
    ..mmmmmmmmmmmmmmmmmmm..
    `,
    RAMPS.red,
  ),
  outfit_cape: drawOutfit(
    `
    ..mmm...................mmm..
    .mwwNm.................mwNOm.
    .mwkwwmmmmmm.ZZZ.mmmmmmwwkOm.
    .amNwwwkwwwNZYygZwwwkwwNOOma.
    .addaaaaaaaaZygzZaaaaaaaacba.
    adddcbdccyZ..ZZZ..Zgccbccbbba
    addcbdccyZ.........Zgccbcbbba
    ZYYyyyyyZ...........ZyyggggzZ
    .ZZZZZZZ.............ZZZZZZZ.
    `,
    RAMPS.red,
  ),
  outfit_armor: drawOutfit(
    `
    ..mm.................mm..
    .mwNm...............mNOm.
    mwNOomm...........mmNOonm
    mNOonmOmmmmmmmmmmmomOonnm
    .mmmmNwwNNOZyZOOOoonmmmm.
    ..mNNNNNOOZYcgZOOooonnm..
    ...moOOOoooZgZooonnnnm...
    ....mmmmmmmmmmmmmmmmm....
    .........................
    `,
    RAMPS.red,
  ),
};

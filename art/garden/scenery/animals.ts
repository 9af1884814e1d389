import { RAMPS } from '../../palette';
import { drawOutlinedGrid, drawShadowedGrid } from '../outlined-grid';

const { blossom, charcoal, cream, maple, orange, scarlet, white } = RAMPS;

export const cat = drawShadowedGrid({
  primary: orange,
  grid: `
    d...c....
    ddbcc....
    dkdkc....
    dwpwc...c
    .wwcbc..c
    .dwccbc.b
    .wcwccbb.
  `,
});

export const hen = drawShadowedGrid({
  primary: cream,
  secondary: scarlet,
  grid: `
    .CC.....
    .ee....d
    yke...ed
    .Ceeeedd
    .eedccdc
    ..dddcc.
    ...z.z..
  `,
});

export const duck = drawOutlinedGrid({
  primary: orange,
  grid: `
    ..ww.....
    cckw.....
    ..wN....w
    .wwwwwwwN
    .wwwOONNO
    W.NNNOOOW
  `,
});

export const duckling = drawOutlinedGrid({
  primary: orange,
  grid: `
    .Yy..
    cyy.y
    .yyyg
  `,
});

export const rabbit = drawShadowedGrid({
  primary: cream,
  grid: `
    .e.e.....
    .e.p.....
    .e.p.....
    eeeed....
    ekeeded..
    peedeeed.
    .eeeeeddw
    .dc.ddcc.
  `,
});

export const frog = drawShadowedGrid({
  grid: `
    .44...43.
    4wk343wk2
    4kk333kk2
    4p30003p2
    .3344432.
    43244422.
    33.3.2.22
  `,
});

export const hedgehog = drawShadowedGrid({
  primary: cream,
  grid: `
    ....8.8.7..
    ...8787876.
    ..d78767676
    .dkd7876766
    kddpd767666
    ..dccc6666.
  `,
});

export const fox = drawShadowedGrid({
  primary: maple,
  grid: `
    d...c........
    dd.cc........
    ddccc.ddcc...
    5dc5cddcccb..
    wwcwwccccbbb.
    .wkwwwNdccbb.
    ...wwNdcccb..
  `,
});

export const swan = drawOutlinedGrid({
  primary: white,
  secondary: orange,
  grid: `
    ..ee.......
    CCke.......
    ...e..ee..e
    ..ed.eeeeed
    .ed.eeddedc
    .eeeedcddcb
    ..ddddcccb.
  `,
});

export const sheep = drawShadowedGrid({
  primary: cream,
  secondary: charcoal,
  grid: `
    .eee.eeded.
    CeedCeeeeed
    .DDCeedeedc
    .wCweeeedcc
    .CCCdeddccb
    ..Bcdcccbb.
    ...B.B..B..
  `,
});

export const pig = drawShadowedGrid({
  primary: blossom,
  grid: `
    .c..c......
    .dddcdedc.c
    .kdkcddddcb
    cbcbcdddcc.
    .cccccccbb.
    ..cb...cb..
  `,
});

export const panda = drawShadowedGrid({
  primary: white,
  secondary: charcoal,
  grid: `
    .CC....CB.
    .CeeeeedB.
    .eeeeeedd.
    eeCCeeCCdc
    eeCweewCdc
    .eeeBBddc.
    .CCddddCB.
    CDCeeedCCB
    .CeeeeddB.
    DCCeddcDCB
    CCB....CBB
  `,
});

export const snowMonkey = drawOutlinedGrid({
  primary: cream,
  secondary: scarlet,
  grid: `
    ....wwwwN....
    ...cOOOOOb...
    ..cccccccbb..
    ..cDDDcDDDb..
    .DcDkDDDkDbC.
    ..cDDEEEDDb..
    ..ccDEBEDbb..
    .cccccccbbbb.
    WccccddcbbbbW
  `,
});

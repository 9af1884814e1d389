import type { Raster } from '../../lib';
import { addGroundShadow, drawOutlinedGrid, type GridSource } from '../grid';
import { GARDEN_RAMPS } from '../ramps';

const { cream, orange, scarlet } = GARDEN_RAMPS;

function drawAnimal(source: GridSource): Raster {
  return addGroundShadow(drawOutlinedGrid(source));
}

export const cat = drawAnimal({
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

export const hen = drawAnimal({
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

export const rabbit = drawAnimal({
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

export const frog = drawAnimal({
  grid: `
    .443..443.
    .wk3..kw3.
    4333333332
    4p333333p2
    .33111132.
    4322442232
    33.2332.22
  `,
});

export const hedgehog = drawAnimal({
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

export const fox = drawAnimal({
  primary: GARDEN_RAMPS.maple,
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

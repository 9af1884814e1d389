import type { SpriteSet } from '../lib';
import { drawGrid } from '../palette';

import { drawOutlinedGrid } from './outlined-grid';

export const weatherIconSprites: SpriteSet = {
  'weather/sun': drawGrid(`
    ....g....
    .g.....g.
    ...zzz...
    ..zYYyz..
    g.zYyyz.g
    ..zyygz..
    ...zzz...
    .g.....g.
    ....g....
  `),
  'weather/moon': drawOutlinedGrid({
    grid: `
      ..YY...
      .Yy....
      YYy....
      Yyy....
      yyyy..g
      .yyyygg
      ..ggg..
    `,
  }),
  'weather/cloud': drawOutlinedGrid({
    grid: `
      ..www...
      .wwwwNw.
      wwwwwwwN
      wNNwNNNO
      .OOOOOO.
    `,
  }),
  'weather/rain': drawGrid(`
    ...mmm....
    ..mNNOmm..
    .mNNOOOOm.
    mNOOOOOoom
    mOooooooom
    .mmmmmmmm.
    ..v..v..v.
    .u..u..u..
    .u..u..u..
  `),
  'weather/snow': drawGrid(`
    ...v.v...
    .v..u..v.
    ..u.u.u..
    v..uvu..v
    .uuvVvuu.
    v..uvu..v
    ..u.u.u..
    .v..u..v.
    ...v.v...
  `),
};

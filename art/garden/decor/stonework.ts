import { RAMPS } from '../../palette';
import type { GridSource } from '../outlined-grid';

export const fountain: GridSource = {
  grid: `
    ...W..VV..W...
    .....VWVv.....
    ..W...Vv...W..
    ......Vv......
    ...NNNVvOOo...
    ..NvVWWWVvvo..
    ..VNNNOOOoov..
    ..W..Ooon..V..
    ..V...On...W..
    ..W...On...v..
    .NVNNNOnOOOVo.
    NuWuuuOnuuuWuo
    NWVWvOOonvWVWo
    NNvvvVVvvvvvon
    ONNNNNOOOOOonn
    .OoOOoOoonnnn.
  `,
};

export const well: GridSource = {
  primary: RAMPS.brick,
  grid: `
    ...eeeeeddc...
    ..dedcdcdccb..
    .ddcdcdcdcbcb.
    cccbcbcbcbbbbb
    .8.....5....7.
    .8....998...7.
    .8....Oon...7.
    .8....876...7.
    .8..........7.
    .8..........7.
    .8.NNNNOOOO.7.
    .NNUUUUUUUUOo.
    NNUuvVvvVvuUon
    ONNvVvvvvvvOon
    OONNNNOOOOOonn
    OnOOOnOoonoonn
    .OOnOoonoonnn.
  `,
};

export const stoneLantern: GridSource = {
  grid: `
    .....NO.....
    .....Oo.....
    ...33NOOo...
    N.3NNOOOoo.n
    NNNOOOOooonn
    ..nnnnnnnn..
    ...OYYyyn...
    ...OYwYyn...
    ...OyYyzn...
    ..NNOOOoon..
    ...onnnnn...
    ....OOon....
    ....OOon....
    ....3Oon....
    ..332OOoon..
    ..2Ooonnnn..
  `,
};

export const campfire: GridSource = {
  primary: RAMPS.orange,
  secondary: RAMPS.scarlet,
  grid: `
    ......C.......
    ......CC...d..
    ..d..CcC......
    .....CccC.C...
    ...C.ccdcCC...
    ...CCcddccC...
    ...CcdYYdcC...
    ...BcdYwdcB...
    ..98BcYYcB87..
    .O9877667787O.
    NOo76NOo67NOon
    .on..oon...nn.
  `,
};

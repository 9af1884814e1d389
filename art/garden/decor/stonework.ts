import { RAMPS } from '../../palette';
import type { GridSource } from '../outlined-grid';

export const fountain: GridSource = {
  grid: `
    ...WW.WW.WW...
    ..W..W..W..W..
    .W....Vv....W.
    ......Vv......
    .W.NNVVvvOo.W.
    ..WNOOOOoonW..
    ..W..Ooon..W..
    ..W...On...W..
    .NWNNNOnOOOWo.
    NuWuuuOnuuuWuo
    NvVVvwvvwvVVvo
    NNvvvvVVvvvvon
    ONNNNNOOOOOonn
    OOoOOoOoonoonn
    .ooooonnnnnnn.
  `,
};

export const well: GridSource = {
  primary: RAMPS.brick,
  grid: `
    ...dddddddc...
    ..dedcdcdccb..
    .ddcdcdcdcbcb.
    cccbcbcbcbbbbb
    ..7........6..
    ..8777997776o.
    ..8...9....6.n
    ..8..Oon...6..
    ..8..onn...6..
    .NNNNNOOOOOOo.
    .NmuuuuuuuumO.
    .NNNNOOOOOOon.
    .OOnOOOnoonon.
    .nnnnnnnnnnnn.
    .OnOOonoonnon.
    ..ooonnnnnnn..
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

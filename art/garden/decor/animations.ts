import { joinFrames, Raster, splitGridRows, type SpriteSet } from '../../lib';
import { drawShadowedGrid, type GridSource } from '../outlined-grid';

import { pinwheel } from './ornaments';
import { campfire, fountain } from './stonework';

const FLAME_GRID = `
  ........C.....
  ...d...CC.....
  ......CcC.....
  ...C.CccC..d..
  ...CCcdcc.....
  ...CccddcCC...
`;

const SPRAY_GRID = `
  .....VWVv.....
  ..W..VVvv..W..
  ......Wv......
  .W....Vv....W.
  ...NNNWvOOo...
  ..NVWVVVWVvo..
  ..WNNNOOOooV..
  ..V..Ooon..W..
  ..W...On...v..
  ..V...On...W..
  .NWNNNOnOOOvo.
  NWVWuuOnuuWVWo
  NvWvvOOonvvWvo
`;

const TURNED_BLADES_GRID = `
  .....4......
  ....43......
  ...443......
  ..4432......
  ...321ddcccb
  ....2wdccbb.
  ..DDCwOyzz..
  .DDCCBYyy...
  DCCBBBYyyz..
  .....8Yyz...
  .....8yz....
  .....8z.....
`;

/** Two frames: `source`, then `source` with its top rows replaced by `topGrid`. */
function drawStrip(source: GridSource, topGrid: string): Raster {
  const topRows = splitGridRows(topGrid);
  const bottomRows = splitGridRows(source.grid).slice(topRows.length);
  const grids = [source.grid, [...topRows, ...bottomRows].join('\n')];
  return joinFrames(grids.map((grid) => drawShadowedGrid({ ...source, grid })));
}

export const decorAnimationSprites: SpriteSet = {
  'effect/campfire': drawStrip(campfire, FLAME_GRID),
  'effect/fountain': drawStrip(fountain, SPRAY_GRID),
  'effect/pinwheel': drawStrip(pinwheel, TURNED_BLADES_GRID),
};

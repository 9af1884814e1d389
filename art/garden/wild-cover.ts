// What stands on an empty plot until it is planted. `a`-`e` are petals and `A`-`E` are grass.
import { type Season, seasonValues } from '@/packages/api/types';

import { type Ramp, Raster, type SpriteSet } from '../lib';
import { drawGrid, RAMPS } from '../palette';

import { fox, frog, hedgehog, rabbit } from './scenery/animals';
import { drawProp } from './scenery/prop-effects';
import { boulder } from './scenery/props';
import { SEASON_PALETTES } from './seasons';

const { blossom, blue, maple, pine, purple, scarlet, straw, white, yellow } = RAMPS;

const SEASON_DETAILS: Record<Season, { animal: Raster; petals: [Ramp, Ramp] }> = {
  spring: { animal: rabbit, petals: [blossom, white] },
  summer: { animal: frog, petals: [yellow, blue] },
  autumn: { animal: hedgehog, petals: [maple, purple] },
  winter: { animal: fox, petals: [scarlet, scarlet] },
};

const FLOWER_PATCH_GRID = `
  ......d.......
  .d...dyc......
  dyc...c....d..
  .c....A...dyc.
  .A..d.A.E..c..
  .A.dycA.A..A..
  E.A.c.A.A.A.E.
  A.A.AA.AA.A.A.
  .AAABAAABAAA..
  ..BBBBBBBBB...
`;

const TALL_GRASS_GRID = `
  .....d......
  ..d..c...d..
  ..c..b...c..
  ..b..b..b...
  d..b.b..b..d
  .b.b.b.b..b.
  .b.bbb.b.b..
  ..bbbbbbbb..
  .BBBBBBBBBB.
`;

const STUMP_GRID = `
  ..99998...
  .9877898..
  .8999986..
  .877766.dc
  .877666dcb
  38776662N.
  87.76.66..
`;

const FIR_SAPLING_GRID = `
  ....d....
  ...dcb...
  ..dccbb..
  ...cbb...
  ..wdcbw..
  .ddccbbb.
  ..wcbbw..
  ddccccbbb
  ....6....
`;

const HOLLY_GRID = `
  ...ddc....
  .wwwwwwcb.
  dwdCcwwwwb
  dcccbcDCbb
  cDCcbbCBbb
  .cbbbCbbb.
`;

function drawCovers(season: Season): SpriteSet {
  const palette = SEASON_PALETTES[season];
  const { animal, petals } = SEASON_DETAILS[season];
  const stalks = palette.hasSnow ? straw : { ...straw, shadow: palette.ground.outline };
  const [flowers, shrub] = palette.hasSnow
    ? [FIR_SAPLING_GRID, HOLLY_GRID].map((grid) =>
        drawProp({ grid, primary: pine, secondary: petals[0] }, palette),
      )
    : petals.map((ramp) => drawGrid(FLOWER_PATCH_GRID, ramp, palette.ground));
  return {
    [`wild/flowers-${season}`]: flowers,
    [`wild/shrub-${season}`]: shrub,
    [`wild/grass-${season}`]: drawGrid(TALL_GRASS_GRID, stalks, palette.ground),
    [`wild/stump-${season}`]: drawProp({ grid: STUMP_GRID, primary: scarlet }, palette),
    [`wild/rock-${season}`]: drawProp(boulder, palette),
    [`wild/animal-${season}`]: animal,
  };
}

export const wildCoverSprites: SpriteSet = Object.fromEntries(
  seasonValues.flatMap((season) => Object.entries(drawCovers(season))),
);

import { Raster } from '../../lib';
import { drawGrid, RAMPS } from '../../palette';
import { addRampOutline } from '../outlined-grid';

/** Stage 0 of every kind: a germinating seed. */
export const SEED_GRID = `
  ....43
  ..992.
  .9Y98.
  .9987.
  778776
`;

/** Stage 1. */
export const SEEDLING_GRIDS = {
  blade: `
    ...4..
    ...3..
    4..3..
    33.2.4
    .33232
    ..221.
  `,
  stem: `
    44..43
    33..32
    .3322.
    ..21..
    ..21..
  `,
  bush: `
    ..43..
    ..32..
    43.243
    322232
    ..21..
  `,
  vine: `
    .43...
    4332.3
    .222.2
    ...22.
  `,
  woody: `
    ...43.
    ..4332
    437...
    .27...
    ..76..
  `,
  cane: `
    ..4.
    .43.
    .32.
    .98.
    8877
  `,
  succulent: `
    .43.
    4w32
    332w
    3221
  `,
  fungus: `
    .ddc.
    dwccb
    ccbwb
    .EDC.
  `,
  aquatic: `
    ..43..
    .4332.
    uu2uuu
    vVvvvv
    .vvVv.
  `,
  crystal: `
    .e..
    .edc
    .dcb
    Odbn
  `,
};

export type SeedlingType = keyof typeof SEEDLING_GRIDS;

const MARKER_GRID = `
  eeeee
  eeeee
  eeeee
  eeeee
  eeeee
  ddddd
  ..7..
  ..8..
  ..8..
  ..7..
`;

const MARKED_WIDTH = 14;
const PLANT_CENTER_X = 9;

/** Returns `plant` with a marker that shows `emblem` behind it on the left. */
export function addMarker(plant: Raster, emblem: Raster): Raster {
  const marker = addRampOutline(drawGrid(MARKER_GRID, RAMPS.cream).drawRaster(emblem, 1, 1));
  const result = new Raster(MARKED_WIDTH, marker.height);
  return result.drawRaster(marker).drawAnchored(plant, PLANT_CENTER_X, marker.height);
}

import { type Ramp, Raster } from '../../lib';
import { drawGrid, RAMPS } from '../../palette';
import type { SeasonPalette } from '../seasons';

import { addPropEffects } from './prop-effects';

interface Crop {
  /** One plant, which repeats along a row. */
  grid: string;
  /** The rows cycle through these, from the back. */
  ramps: Ramp[];
}

export const wheat: Crop = {
  ramps: [RAMPS.straw],
  grid: `
    ..e..
    .edc.
    .ded.
    .edc.
    .dcc.
    ..c..
    d.c.c
    cdcbb
    bcbbb
  `,
};

export const tulips: Crop = {
  ramps: [RAMPS.scarlet, RAMPS.yellow, RAMPS.pink, RAMPS.orange],
  grid: `
    .d.c.
    .edc.
    .dcb.
    ..2..
    4.2.3
    33232
  `,
};

export const lavenderBushes: Crop = {
  ramps: [RAMPS.purple, RAMPS.indigo],
  grid: `
    ..e...
    e.d.d.
    dcdcc.
    cdcbcb
    bcb2b1
    232211
  `,
};

const FIELD_WIDTH = 40;
const ROW_COUNT = 4;
const ROW_SPACING = 7;

/** Every other plant stands one pixel lower, which breaks up the row's straight edges. */
function drawRow(plant: Raster, indent: number): Raster {
  const row = new Raster(FIELD_WIDTH, plant.height + 1);
  const plantCount = Math.floor((FIELD_WIDTH - indent) / plant.width);
  for (let index = 0; index < plantCount; index++) {
    row.drawRaster(plant, indent + index * plant.width, index % 2);
  }
  return row;
}

export function drawField({ grid, ramps }: Crop, palette: SeasonPalette): Raster {
  const rows = Array.from({ length: ROW_COUNT }, (_, index) => {
    const plant = drawGrid(grid, ramps[index % ramps.length]);
    return addPropEffects(drawRow(plant, (index % 2) * 3), palette);
  });
  const field = new Raster(rows[0].width, rows[0].height + (ROW_COUNT - 1) * ROW_SPACING);
  rows.forEach((row, index) => field.drawRaster(row, 0, index * ROW_SPACING));
  return field;
}

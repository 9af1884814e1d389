import { type AreaTheme, areaThemeValues } from '@/packages/api/types';
import { PLOT_WIDTH } from '@/packages/sprites/garden-layout';

import {
  addGroundShadow,
  addOutline,
  mapPixels,
  padRaster,
  type Ramp,
  Raster,
  repeatTile,
  type SpriteSet,
} from '../../lib';
import { drawGrid, RAMPS } from '../../palette';

const { brick, soil, stone, straw, wood } = RAMPS;

/** `a`-`e` index the edging and `A`-`E` the soil. */
const SOIL_GRID = `
  dddddddd
  BBBBBBBB
  CCCDCCCC
  CDCCCCDD
  CCCBCCCC
  DDCCCDCC
  CCCCCCCB
`;

const BED_STYLES: Record<AreaTheme, { edging: Ramp; frontGrid: string }> = {
  cottage: { edging: wood, frontGrid: 'eeeeeeed cccccccb' },
  pond: { edging: stone, frontGrid: 'eddcedcd ccbbccbb' },
  orchard: { edging: brick, frontGrid: 'eeedeeed cbcccbcc' },
  windmill: { edging: soil, frontGrid: 'edeeedee ccdcccdc' },
  tea_house: { edging: straw, frontGrid: 'edededed cbcbcbcb' },
};

function drawBed(theme: AreaTheme, plotCount: number): Raster {
  const { edging, frontGrid } = BED_STYLES[theme];
  const soilHeight = drawGrid(SOIL_GRID, edging, soil).height;
  const fill = repeatTile(
    drawGrid(SOIL_GRID + frontGrid, edging, soil),
    plotCount * PLOT_WIDTH - 2,
  );
  const edged = mapPixels(fill, (color, x, y) =>
    (x === 0 || x === fill.width - 1) && y < soilHeight ? edging.light : color,
  );
  const bed = addOutline(padRaster(edged), edging.outline);
  return addGroundShadow(bed, bed.width);
}

/** Adjacent plants share one long bed, so each theme has a single bed and three joining parts. */
function drawBedParts(theme: AreaTheme): [string, Raster][] {
  const longBed = drawBed(theme, 3);
  const parts = ['left', 'middle', 'right'].map((part, index): [string, Raster] => [
    `bed/${theme}-${part}`,
    new Raster(PLOT_WIDTH, longBed.height).drawRaster(longBed, -index * PLOT_WIDTH),
  ]);
  return [[`bed/${theme}-single`, drawBed(theme, 1)], ...parts];
}

export const bedSprites: SpriteSet = Object.fromEntries(areaThemeValues.flatMap(drawBedParts));

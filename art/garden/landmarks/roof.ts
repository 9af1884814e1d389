import { addOutline, type Color, type Ramp, Raster } from '../../lib';
import { RAMPS } from '../../palette';

interface RoofOptions {
  /** The width of each row, from the ridge to the eaves. */
  rowWidths: number[];
  ramp: Ramp;
  pattern: 'shingles' | 'ribs';
  hasSnow: boolean;
}

const SNOW_COVERAGE = 0.62;
/** Extra rows of snow by column, which scallop its lower edge. */
const SNOW_EDGE_OFFSETS = [0, 1, 1, 1, 0, 0, 1, 2, 2, 1, 0];

function getShingleColor(ramp: Ramp, x: number, y: number): Color {
  const column = (x + Math.floor(y / 3) * 2) % 4;
  if (y % 3 === 2) return column === 1 || column === 2 ? ramp.base : ramp.shadow;
  if (y % 3 === 0) return y === 0 ? ramp.highlight : ramp.base;
  return column === 0 ? ramp.base : ramp.light;
}

function getRibColor(ramp: Ramp, x: number, y: number): Color {
  if (y === 0) return ramp.highlight;
  return [ramp.light, ramp.base, ramp.shadow][x % 3];
}

export function drawRoof({ rowWidths, ramp, pattern, hasSnow }: RoofOptions): Raster {
  const { snow } = RAMPS;
  const roof = new Raster(Math.max(...rowWidths) + 2, rowWidths.length + 2);
  const getTileColor = pattern === 'shingles' ? getShingleColor : getRibColor;
  const getColor = (x: number, y: number): Color => {
    const snowEdge =
      Math.floor(rowWidths.length * SNOW_COVERAGE) -
      1 +
      SNOW_EDGE_OFFSETS[x % SNOW_EDGE_OFFSETS.length];
    if (hasSnow && y === snowEdge) return snow.shadow;
    if (hasSnow && y < snowEdge) return y > snowEdge - 3 ? snow.light : snow.highlight;
    return y === rowWidths.length - 1 ? ramp.shadow : getTileColor(ramp, x, y);
  };
  rowWidths.forEach((width, y) => {
    const left = (roof.width - width) / 2;
    for (let x = left; x < left + width; x++) roof.setPixel(x, y + 1, getColor(x, y));
  });
  return addOutline(roof, ramp.outline);
}

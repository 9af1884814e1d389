import type { Color, Ramp } from './color';
import { Raster } from './raster';

/** Colors by grid character. */
export type Legend = Readonly<Record<string, Color>>;

const TRANSPARENT_KEY = '.';

/** Maps five characters, such as `'abcde'`, to the tones of `ramp` from outline to highlight. */
export function createRampLegend(keys: string, ramp: Ramp): Legend {
  const tones = [ramp.outline, ramp.shadow, ramp.base, ramp.light, ramp.highlight];
  if (keys.length !== tones.length) {
    throw new Error(`invalid legend keys "${keys}": expected ${tones.length} characters`);
  }
  return Object.fromEntries(tones.map((tone, index) => [keys.charAt(index), tone]));
}

export function splitGridRows(grid: string): string[] {
  return grid.trim().split(/\s+/);
}

/** Parses whitespace-separated rows, one character a pixel. A dot is transparent. */
export function parseGrid(grid: string, legend: Legend): Raster {
  const rows = splitGridRows(grid);
  const raster = new Raster(rows[0]?.length ?? 0, rows.length);
  rows.forEach((row, y) => {
    if (row.length !== raster.width) {
      throw new Error(`grid row ${y} "${row}" has length ${row.length}: expected ${raster.width}`);
    }
    [...row].forEach((key, x) => {
      if (key === TRANSPARENT_KEY) return;
      const color = legend[key];
      if (!color) {
        throw new Error(`grid row ${y} "${row}" has key "${key}", which is not in the legend`);
      }
      raster.setPixel(x, y, color);
    });
  });
  return raster;
}

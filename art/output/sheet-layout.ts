import { type Color, Raster } from '../lib';

const GAP = 3;
const MIN_SHEET_WIDTH = 260;

/** Lays `rasters` out in rows, left to right, on `background`. */
export function layOutSheet(rasters: Raster[], background: Color): Raster {
  const width = Math.max(MIN_SHEET_WIDTH, ...rasters.map((raster) => raster.width + 2 * GAP));
  const cells: { raster: Raster; left: number; top: number }[] = [];
  let left = GAP;
  let top = GAP;
  let height = GAP;
  for (const raster of rasters) {
    if (left + raster.width + GAP > width) {
      left = GAP;
      top = height;
    }
    cells.push({ raster, left, top });
    left += raster.width + GAP;
    height = Math.max(height, top + raster.height + GAP);
  }

  const sheet = new Raster(width, height).fillRect(0, 0, width, height, background);
  for (const cell of cells) sheet.drawRaster(cell.raster, cell.left, cell.top);
  return sheet;
}

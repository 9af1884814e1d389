// Every function here returns a new raster and leaves `source` unchanged.
import { type Color, multiplyColors } from './color';
import { Raster } from './raster';
import { drawGroundShadow } from './shapes';

export const NEIGHBOR_OFFSETS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;

/** Adds a one-pixel outline around the silhouette. The size is kept, so leave a one-pixel margin. */
export function addOutline(source: Raster, color: Color): Raster {
  const result = new Raster(source.width, source.height).drawRaster(source);
  source.forEachPixel((x, y) => {
    for (const [offsetX, offsetY] of NEIGHBOR_OFFSETS) {
      if (!result.getPixel(x + offsetX, y + offsetY)) {
        result.setPixel(x + offsetX, y + offsetY, color);
      }
    }
  });
  return result;
}

/** Replaces each visible pixel with the result of `getColor`; `undefined` erases it. */
export function mapPixels(
  source: Raster,
  getColor: (color: Color, x: number, y: number) => Color | undefined,
): Raster {
  const result = new Raster(source.width, source.height);
  source.forEachPixel((x, y, color) => {
    const mappedColor = getColor(color, x, y);
    if (mappedColor) result.setPixel(x, y, mappedColor);
  });
  return result;
}

/** Multiplies every pixel by `light`. */
export function applyLight(source: Raster, light: Color): Raster {
  return mapPixels(source, (color) => multiplyColors(color, light));
}

/** Keeps the pixels of `source` at which `mask` is not transparent. */
export function applyMask(source: Raster, mask: Raster): Raster {
  return mapPixels(mask, (_color, x, y) => source.getPixel(x, y));
}

/** Swaps left and right. */
export function mirrorRaster(source: Raster): Raster {
  const result = new Raster(source.width, source.height);
  source.forEachPixel((x, y, color) => result.setPixel(source.width - 1 - x, y, color));
  return result;
}

/** Adds a transparent margin of one pixel on every side. */
export function padRaster(source: Raster): Raster {
  return new Raster(source.width + 2, source.height + 2).drawRaster(source, 1, 1);
}

/** Removes the transparent margins. */
export function trimRaster(source: Raster): Raster {
  const pixels = source.listPixels();
  const columns = pixels.map(({ x }) => x);
  const rows = pixels.map(({ y }) => y);
  const left = Math.min(...columns);
  const top = Math.min(...rows);
  const result = new Raster(Math.max(...columns) - left + 1, Math.max(...rows) - top + 1);
  return result.drawRaster(source, -left, -top);
}

/** Enlarges by the integer `factor` with nearest-neighbor sampling. */
export function scaleRaster(source: Raster, factor: number): Raster {
  const result = new Raster(source.width * factor, source.height * factor);
  source.forEachPixel((x, y, color) =>
    result.fillRect(x * factor, y * factor, factor, factor, color),
  );
  return result;
}

/** Returns `source` one row taller, standing on a shadow of `radiusX`. */
export function addGroundShadow(source: Raster, radiusX = source.width / 2): Raster {
  const result = new Raster(source.width, source.height + 1);
  drawGroundShadow(result, { x: source.width / 2, y: source.height - 1, radiusX, radiusY: 2 });
  return result.drawRaster(source);
}

/** Joins equally sized animation frames into one horizontal strip. */
export function joinFrames(frames: Raster[]): Raster {
  const width = Math.max(...frames.map((frame) => frame.width));
  const height = Math.max(...frames.map((frame) => frame.height));
  const strip = new Raster(width * frames.length, height);
  frames.forEach((frame, index) => strip.drawRaster(frame, index * width, height - frame.height));
  return strip;
}

/** Repeats `tile` horizontally and clips the last copy at `width`. */
export function repeatTile(tile: Raster, width: number): Raster {
  const row = new Raster(width, tile.height);
  for (let left = 0; left < width; left += tile.width) row.drawRaster(tile, left);
  return row;
}

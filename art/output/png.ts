import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { constants as zlibConstants } from 'node:zlib';

import { type PackerOptions, PNG } from 'pngjs';

import { type ImageSet, parseColor, Raster } from '../lib';

const BYTES_PER_PIXEL = 4;
/** The "Up" filter turns the repeated rows of a scaled image into zeros. */
const UP_FILTER = 2;
const PACKER_OPTIONS: PackerOptions = {
  filterType: UP_FILTER,
  deflateLevel: 7,
  deflateStrategy: zlibConstants.Z_DEFAULT_STRATEGY,
};

function createScaledImage(raster: Raster, scale: number): PNG {
  const image = new PNG({ width: raster.width * scale, height: raster.height * scale });
  raster.forEachPixel((x, y, color) => {
    const rgba = Uint8Array.from(parseColor(color));
    for (let row = y * scale; row < (y + 1) * scale; row++) {
      const offset = (row * image.width + x * scale) * BYTES_PER_PIXEL;
      image.data.fill(rgba, offset, offset + scale * BYTES_PER_PIXEL);
    }
  });
  return image;
}

export function writePng(path: string, raster: Raster, scale: number): void {
  mkdirSync(dirname(path), { recursive: true });
  // pngjs writes its defaults into the options object, so it gets a copy.
  writeFileSync(path, PNG.sync.write(createScaledImage(raster, scale), { ...PACKER_OPTIONS }));
}

/** Compares pixels, not bytes: zlib's output differs between Node versions and processors. */
export function isPngCurrent(path: string, raster: Raster, scale: number): boolean {
  if (!existsSync(path)) return false;
  const actual = PNG.sync.read(readFileSync(path));
  const expected = createScaledImage(raster, scale);
  return actual.width === expected.width && actual.data.equals(expected.data);
}

/** Writes each of `images` whose pixels changed to `<outputDirectory>/<name>.png`. */
export function writeImages(images: ImageSet, outputDirectory: string): void {
  for (const [name, { raster, scale }] of Object.entries(images)) {
    const path = join(outputDirectory, `${name}.png`);
    if (!isPngCurrent(path, raster, scale)) writePng(path, raster, scale);
  }
}

import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import type { SpriteSet } from '../lib';
import { writePng } from './png';

/**
 * Phones scale images with filtering, so each density gets a file that is exact at 3 pt a pixel.
 * The unsuffixed file is the one that is used where densities are not resolved, hence the largest.
 */
const SCALES_BY_SUFFIX = { '': 9, '@2x': 6, '@3x': 9 };

/** Writes every sprite at every density and removes the other PNG files in `outputDirectory`. */
export function writeSpriteImages(sprites: SpriteSet, outputDirectory: string): void {
  const currentPaths = new Set<string>();
  for (const [name, raster] of Object.entries(sprites)) {
    for (const [suffix, scale] of Object.entries(SCALES_BY_SUFFIX)) {
      const path = join(outputDirectory, `${name}${suffix}.png`);
      writePng(path, raster, scale);
      currentPaths.add(path);
    }
  }

  readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => join(outputDirectory, relativePath))
    .filter((path) => path.endsWith('.png') && !currentPaths.has(path))
    .forEach((path) => rmSync(path));
}

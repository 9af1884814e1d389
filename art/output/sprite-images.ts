import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { Raster, type SpriteSet } from '../lib';

import { isPngCurrent, writePng } from './png';

/**
 * Phones scale images with filtering, so each density gets a file that is exact at 3 pt a pixel.
 * The unsuffixed file is the one that is used where densities are not resolved, hence the largest.
 */
const SCALES_BY_SUFFIX = { '@2x': 6, '@3x': 9, '': 9 };

/** The slime also appears in large previews, so its files are exact at 6 pt a pixel. */
function getResolutionFactor(spriteName: string): number {
  return spriteName.startsWith('slime/') ? 2 : 1;
}

interface ImageFile {
  path: string;
  scale: number;
}

/** Smallest first. */
function listImageFiles(spriteName: string, outputDirectory: string): ImageFile[] {
  return Object.entries(SCALES_BY_SUFFIX).map(([suffix, scale]) => ({
    path: join(outputDirectory, `${spriteName}${suffix}.png`),
    scale: scale * getResolutionFactor(spriteName),
  }));
}

/** A sprite's files are always written together, so decoding the smallest is enough. */
function areFilesCurrent(files: ImageFile[], raster: Raster): boolean {
  return (
    files.every(({ path }) => existsSync(path)) &&
    isPngCurrent(files[0].path, raster, files[0].scale)
  );
}

/** Writes the sprites that changed and removes the other PNG files in `outputDirectory`. */
export function writeSpriteImages(sprites: SpriteSet, outputDirectory: string): void {
  const currentPaths = new Set<string>();
  for (const [name, raster] of Object.entries(sprites)) {
    const files = listImageFiles(name, outputDirectory);
    files.forEach(({ path }) => currentPaths.add(path));
    if (areFilesCurrent(files, raster)) continue;
    files.forEach(({ path, scale }) => writePng(path, raster, scale));
  }

  readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => join(outputDirectory, relativePath))
    .filter((path) => path.endsWith('.png') && !currentPaths.has(path))
    .forEach((path) => rmSync(path));
}

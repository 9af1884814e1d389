import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, normalize } from 'node:path';

import { themeColors, type ColorToken } from '../../theme.config';
import { Raster, type SpriteSet } from '../lib';

import { writeImages } from './png';

/** WidgetKit drops an image that exceeds its complication, and the smallest is 84 pixels wide. */
const IMAGE_SCALE = 2;
const COLOR_TOKENS: ColorToken[] = ['background', 'success-fill'];

function writeContents(directory: string, contents: object): void {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } });
  mkdirSync(directory, { recursive: true });
  writeFileSync(join(directory, 'Contents.json'), `${json}\n`);
}

/** The parent directory becomes a namespace, so the asset's name in Swift is `<group>/<name>`. */
function writeAsset(directory: string, contents: object): void {
  writeContents(dirname(directory), { properties: { 'provides-namespace': true } });
  writeContents(directory, contents);
}

function writeImageSet(directory: string, raster: Raster): void {
  writeAsset(directory, { images: [{ idiom: 'universal', filename: 'image.png' }] });
  writeImages({ image: { raster, scale: IMAGE_SCALE } }, directory);
}

function convertColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map((offset) => `0x${hexColor.slice(offset, offset + 2)}`);
  return { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
}

function writeColorSet(directory: string, token: ColorToken): void {
  const darkColor = convertColor(themeColors.dark[token]);
  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  writeAsset(directory, {
    colors: [
      { idiom: 'universal', color: convertColor(themeColors.light[token]) },
      { idiom: 'universal', appearances, color: darkColor },
      { idiom: 'watch', color: darkColor },
    ],
  });
}

/** Writes an Xcode asset catalog of `sprites` and the theme's colors, and removes other images. */
export function writeAssetCatalog(sprites: SpriteSet, outputDirectory: string): void {
  writeContents(outputDirectory, {});
  for (const token of COLOR_TOKENS) {
    writeColorSet(join(outputDirectory, `theme/${token}.colorset`), token);
  }
  for (const [name, raster] of Object.entries(sprites)) {
    writeImageSet(join(outputDirectory, `${name}.imageset`), raster);
  }

  const currentPaths = new Set(Object.keys(sprites).map((name) => normalize(`${name}.imageset`)));
  readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.imageset') && !currentPaths.has(path))
    .forEach((path) => rmSync(join(outputDirectory, path), { recursive: true }));
}

/** @jest-environment node */
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PNG } from 'pngjs';

import { Raster } from '../lib';

import { writeSpriteImages } from './sprite-images';

const RED_PIXEL = new Raster(1, 1).setPixel(0, 0, '#ff0000');
const BLUE_PIXEL = new Raster(1, 1).setPixel(0, 0, '#0000ff');

let outputDirectory;

beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'sprite-images-'));
  writeSpriteImages({ 'glyph/dot': RED_PIXEL }, outputDirectory);
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

function readImage(fileName) {
  return PNG.sync.read(readFileSync(join(outputDirectory, 'glyph', fileName)));
}

it.each([
  ['dot.png', 9],
  ['dot@2x.png', 6],
  ['dot@3x.png', 9],
])('writes %s at %i times the size', (fileName, scale) => {
  expect(readImage(fileName).data.toString('hex')).toBe('ff0000ff'.repeat(scale * scale));
});

it('rewrites a sprite whose pixels changed', () => {
  writeSpriteImages({ 'glyph/dot': BLUE_PIXEL }, outputDirectory);

  expect(readImage('dot@3x.png').data.toString('hex', 0, 4)).toBe('0000ffff');
});

it('keeps a file that has the same pixels in another compression', () => {
  const path = join(outputDirectory, 'glyph/dot@2x.png');
  const uncompressedFile = PNG.sync.write(readImage('dot@2x.png'), { deflateLevel: 0 });
  writeFileSync(path, uncompressedFile);

  writeSpriteImages({ 'glyph/dot': RED_PIXEL }, outputDirectory);

  expect(readFileSync(path)).toEqual(uncompressedFile);
});

it('removes the files of a sprite that no longer exists', () => {
  writeSpriteImages({ 'glyph/pin': RED_PIXEL }, outputDirectory);

  expect(readdirSync(join(outputDirectory, 'glyph')).sort()).toEqual([
    'pin.png',
    'pin@2x.png',
    'pin@3x.png',
  ]);
});

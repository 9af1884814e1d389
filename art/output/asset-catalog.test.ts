/** @jest-environment node */
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PNG } from 'pngjs';

import { createFrame } from '../slime/frame';

import { writeAssetCatalog } from './asset-catalog';

let outputDirectory;

beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'asset-catalog-'));
  writeAssetCatalog({ 'slime/body': createFrame() }, outputDirectory);
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

it('fits a slime layer into the 84 pixels of the smallest complication', () => {
  const file = readFileSync(join(outputDirectory, 'slime/body.imageset/image.png'));
  const { width, height } = PNG.sync.read(file);

  expect(Math.max(width, height)).toBeLessThanOrEqual(84);
});

it('removes the image set of a sprite that no longer exists', () => {
  writeAssetCatalog({ 'slime/hat': createFrame() }, outputDirectory);

  expect(readdirSync(join(outputDirectory, 'slime')).sort()).toEqual([
    'Contents.json',
    'hat.imageset',
  ]);
});

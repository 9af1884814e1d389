import { gardenSprites } from './garden';
import { glyphSprites } from './glyphs';
import { islandSprites } from './islands';
import { landscapeSprites } from './landscape';
import type { SpriteSet } from './lib';
import { slimeSprites } from './slime';
import { treeSprites } from './trees';
import { wordmarkSprites } from './wordmark';

export const allSprites: SpriteSet = {
  ...gardenSprites,
  ...glyphSprites,
  ...islandSprites,
  ...landscapeSprites,
  ...slimeSprites,
  ...treeSprites,
  ...wordmarkSprites,
};

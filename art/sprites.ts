import { gardenSprites } from './garden';
import { glyphSprites } from './glyphs';
import { landscapeSprites } from './landscape';
import type { SpriteSet } from './lib';
import { slimeSprites } from './slime';
import { treeSprites } from './trees';
import { wordmarkSprites } from './wordmark';

export const allSprites: SpriteSet = {
  ...gardenSprites,
  ...glyphSprites,
  ...landscapeSprites,
  ...slimeSprites,
  ...treeSprites,
  ...wordmarkSprites,
};

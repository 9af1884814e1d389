import { gardenSprites } from './garden';
import { glyphSprites } from './glyphs';
import type { SpriteSet } from './lib';

export const allSprites: SpriteSet = {
  ...gardenSprites,
  ...glyphSprites,
};

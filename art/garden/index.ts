import type { SpriteSet } from '../lib';
import { decorSprites } from './decor';
import { plantSprites } from './plants';

export const gardenSprites: SpriteSet = {
  ...decorSprites,
  ...plantSprites,
};

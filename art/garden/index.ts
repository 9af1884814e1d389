import type { SpriteSet } from '../lib';

export const gardenSprites: SpriteSet = {};

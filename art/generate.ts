// Usage, from the repository root: npm run generate:art
import { writeSpriteImages } from './output/sprite-images';
import { writeSpriteIndex } from './output/sprite-index';
import { allSprites } from './sprites';

writeSpriteIndex(allSprites, 'packages/sprites/generated');
writeSpriteImages(allSprites, 'assets/sprites');
console.log(`Generated ${Object.keys(allSprites).length} sprites.`);

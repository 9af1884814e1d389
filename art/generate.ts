// Usage, from the repository root: npm run generate:art
import { APP_ICONS } from './app-icons';
import { isPngCurrent, writePng } from './output/png';
import { writeSpriteImages } from './output/sprite-images';
import { writeSpriteIndex } from './output/sprite-index';
import { allSprites } from './sprites';
import { writeWidgetAssets } from './widgets';

writeSpriteIndex(allSprites, 'packages/sprites/generated');
writeSpriteImages(allSprites, 'assets/sprites');

for (const [name, { raster, scale }] of Object.entries(APP_ICONS)) {
  const path = `assets/images/${name}.png`;
  if (!isPngCurrent(path, raster, scale)) writePng(path, raster, scale);
}

writeWidgetAssets();

console.log(
  `Generated ${Object.keys(allSprites).length} sprites, the icons and the widget assets.`,
);

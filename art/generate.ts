// Usage, from the repository root: npm run generate:art
import { appIcons } from './app-icons';
import { writeAssetCatalog } from './output/asset-catalog';
import { isPngCurrent, writePng } from './output/png';
import { writeSpriteImages } from './output/sprite-images';
import { writeSpriteIndex } from './output/sprite-index';
import { allSprites } from './sprites';
import { androidWidgetImages, appleWidgetSprites } from './widgets';

writeSpriteIndex(allSprites, 'packages/sprites/generated');
writeSpriteImages(allSprites, 'assets/sprites');
writeAssetCatalog(appleWidgetSprites, 'targets/_shared/Generated.xcassets');

for (const [name, { raster, scale }] of Object.entries({ ...appIcons, ...androidWidgetImages })) {
  const path = `assets/images/${name}.png`;
  if (!isPngCurrent(path, raster, scale)) writePng(path, raster, scale);
}

console.log(
  `Generated ${Object.keys(allSprites).length} sprites, the icons and the widget assets.`,
);

// Usage, from the repository root: npm run generate:art
import { appIcons } from './app-icons';
import { writeAssetCatalog } from './output/asset-catalog';
import { writeImages } from './output/png';
import { writeSpriteImages } from './output/sprite-images';
import { writeSpriteIndex } from './output/sprite-index';
import { allSprites } from './sprites';
import { webImages } from './web-images';
import { androidWidgetImages, appleWidgetSprites } from './widgets';

writeSpriteIndex(allSprites, 'packages/sprites/generated');
writeSpriteImages(allSprites, 'assets/sprites');
writeAssetCatalog(appleWidgetSprites, 'targets/_shared/Generated.xcassets');
writeImages({ ...appIcons, ...androidWidgetImages }, 'assets/images');
writeImages(webImages, 'apps/server/internal/pages/static');

console.log(
  `Generated ${Object.keys(allSprites).length} sprites, and the icon, widget and web images.`,
);

import { themeColors } from '../theme.config';

import { Raster, scaleRaster, type SpriteSet } from './lib';
import { writeAssetCatalog } from './output/asset-catalog';
import { isPngCurrent, writePng } from './output/png';
import { allSprites } from './sprites';

const HORIZON_Y = 36;
const SLIME_BOTTOM_Y = 45;
const MASCOT_LAYERS = ['shadow', 'body-green', 'default-open', 'sprout-2'];
const PREVIEW_BAR_HEIGHTS = [34, 56, 42, 72, 24, 50, 64];

function drawBackdrop(): Raster {
  const sky = allSprites['landscape/sky-day'];
  const hills = allSprites['landscape/hills-spring-day'];
  const cloud = allSprites['landscape/cloud-small-day'];
  return new Raster(39, 52)
    .drawRaster(sky, 0, HORIZON_Y - sky.height)
    .drawRaster(cloud, -4, 11)
    .drawRaster(cloud, 21, 5)
    .drawRaster(hills, 0, HORIZON_Y - hills.height)
    .drawRaster(allSprites['landscape/ground-spring-day'], 0, HORIZON_Y);
}

/** The picture in Android's widget picker. It has no text, so it serves every language. */
function drawPreview(): Raster {
  const colors = themeColors.light;
  const scene = drawBackdrop();
  for (const name of MASCOT_LAYERS) {
    const layer = allSprites[`slime/${name}`];
    scene.drawRaster(layer, (scene.width - layer.width) / 2, SLIME_BOTTOM_Y - layer.height);
  }

  const preview = new Raster(224, 104);
  preview.fillRect(0, 0, preview.width, preview.height, colors.background.toLowerCase());
  PREVIEW_BAR_HEIGHTS.forEach((height, index) => {
    const color =
      colors[index === PREVIEW_BAR_HEIGHTS.length - 1 ? 'success-fill' : 'success-subtle'];
    preview.fillRect(90 + index * 18, 90 - height, 14, height, color.toLowerCase());
  });
  return preview.drawRaster(scaleRaster(scene, 2));
}

function listCatalogSprites(): SpriteSet {
  const slimeLayers = Object.entries(allSprites).filter(
    ([name]) => name.startsWith('slime/') && !name.endsWith('-blink'),
  );
  return {
    ...Object.fromEntries(slimeLayers),
    'glyph/flame': allSprites['glyph/flame'],
    'widget/backdrop': drawBackdrop(),
  };
}

export function writeWidgetAssets(): void {
  writeAssetCatalog(listCatalogSprites(), 'targets/_shared/Generated.xcassets');

  for (const { path, raster, scale } of [
    { path: 'assets/images/widget-backdrop.png', raster: drawBackdrop(), scale: 12 },
    { path: 'assets/images/widget-preview.png', raster: drawPreview(), scale: 4 },
  ]) {
    if (!isPngCurrent(path, raster, scale)) writePng(path, raster, scale);
  }
}

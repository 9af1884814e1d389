import { themeColors } from '../theme.config';

import { type ImageSet, Raster, scaleRaster, type SpriteSet } from './lib';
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
  preview.fillRect(0, 0, preview.width, preview.height, colors.background);
  PREVIEW_BAR_HEIGHTS.forEach((height, index) => {
    const color =
      colors[index === PREVIEW_BAR_HEIGHTS.length - 1 ? 'success-fill' : 'success-subtle'];
    preview.fillRect(90 + index * 18, 90 - height, 14, height, color);
  });
  return preview.drawRaster(scaleRaster(scene, 2));
}

const SLIME_LAYERS = Object.entries(allSprites).filter(
  ([name]) => name.startsWith('slime/') && !name.endsWith('-blink'),
);

/** The sprites of the iOS widgets and the watch. */
export const appleWidgetSprites: SpriteSet = {
  ...Object.fromEntries(SLIME_LAYERS),
  'glyph/flame': allSprites['glyph/flame'],
  'widget/backdrop': drawBackdrop(),
};

export const androidWidgetImages: ImageSet = {
  'widget-backdrop': { raster: drawBackdrop(), scale: 12 },
  'widget-preview': { raster: drawPreview(), scale: 4 },
};

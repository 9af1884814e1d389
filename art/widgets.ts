import { themeColors } from '../theme.config';

import { drawSpringBackdrop } from './landscape/backdrop';
import { type ImageSet, Raster, scaleRaster, type SpriteSet } from './lib';
import { drawShadowedSlime } from './slime/figure';
import { allSprites } from './sprites';

const HORIZON_Y = 36;
const SLIME_BOTTOM_Y = 45;
const PREVIEW_BAR_HEIGHTS = [34, 56, 42, 72, 24, 50, 64];

function drawBackdrop(): Raster {
  const cloud = allSprites['landscape/cloud-small-day'];
  return drawSpringBackdrop(39, 52, HORIZON_Y).drawRaster(cloud, -4, 11).drawRaster(cloud, 21, 5);
}

/** The picture in Android's widget picker. It has no text, so it serves every language. */
function drawPreview(): Raster {
  const colors = themeColors.light;
  const scene = drawBackdrop();
  scene.drawAnchored(drawShadowedSlime(), Math.floor(scene.width / 2), SLIME_BOTTOM_Y);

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

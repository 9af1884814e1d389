import { SKY_PALETTES, TERRAIN_PALETTES } from './landscape/palettes';
import { CLOUD_GRIDS, drawCloud } from './landscape/sky';
import { fillEllipse, type ImageSet, mapPixels, Raster, scaleRaster } from './lib';
import { COLORS, RAMPS } from './palette';
import { drawOnBody } from './slime/body';
import { FACES } from './slime/faces';
import { drawHeadwear, SPROUTS } from './slime/sprouts';

const MASCOT = drawOnBody(FACES.default.open, drawHeadwear(SPROUTS[2]));

/** Android tints these icons and reads only their alpha, so the face and outlines become holes. */
function drawSilhouette(): Raster {
  const holeColors = [COLORS.ink, COLORS.white, RAMPS.leaf.outline, RAMPS.green.outline];
  return mapPixels(MASCOT, (color) => (holeColors.includes(color) ? undefined : COLORS.white));
}

function drawBackdrop(): Raster {
  const { bands } = SKY_PALETTES.day;
  const { ground, hill } = TERRAIN_PALETTES.spring;
  const cloud = drawCloud(CLOUD_GRIDS.small, SKY_PALETTES.day);
  const backdrop = new Raster(32, 32);
  bands.forEach((color, index) => backdrop.fillRect(0, index * 5, backdrop.width, 5, color));
  backdrop.drawRaster(cloud, -8, 6).drawRaster(cloud, 23, 2);
  fillEllipse(backdrop, { x: 1, y: 26, radiusX: 12, radiusY: 5 }, hill);
  fillEllipse(backdrop, { x: 31, y: 26, radiusX: 12, radiusY: 4 }, hill);
  backdrop.fillRect(0, 24, backdrop.width, 8, RAMPS.leaf.highlight);
  fillEllipse(backdrop, { x: 16, y: 26, radiusX: 12, radiusY: 2 }, ground.base);
  return backdrop;
}

/** Doubles both rasters, because an odd-sized `mascot` is half a pixel off an even center. */
function centerMascot(mascot: Raster, backdrop: Raster): Raster {
  return scaleRaster(backdrop, 2).drawRaster(
    scaleRaster(mascot, 2),
    backdrop.width - mascot.width,
    backdrop.height - mascot.height,
  );
}

/** By file name. The adaptive icons keep the mascot inside Android's circular safe zone. */
export const appIcons: ImageSet = {
  icon: { raster: centerMascot(MASCOT, drawBackdrop()), scale: 16 },
  'adaptive-icon': { raster: centerMascot(MASCOT, new Raster(48, 48)), scale: 9 },
  'adaptive-icon-monochrome': {
    raster: centerMascot(drawSilhouette(), new Raster(48, 48)),
    scale: 9,
  },
  'notification-icon': { raster: centerMascot(drawSilhouette(), new Raster(24, 24)), scale: 2 },
  'splash-icon': { raster: centerMascot(MASCOT, new Raster(32, 32)), scale: 16 },
};

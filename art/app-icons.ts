import { SKY_PALETTES, TERRAIN_PALETTES } from './landscape/palettes';
import { CLOUD_GRIDS, drawCloud } from './landscape/sky';
import { fillEllipse, type ImageSet, Raster, scaleRaster, trimRaster } from './lib';
import { drawGrid, RAMPS } from './palette';
import { drawSlime } from './slime/figure';

// Sizes are in art pixels. Android's launcher shows the middle 32 of an adaptive icon's 48.
const ICON_SIZE = 32;
const ADAPTIVE_ICON_SIZE = 48;
const NOTIFICATION_ICON_SIZE = 24;
const SKY_BAND_HEIGHT = 5;

const MASCOT = trimRaster(drawSlime());

/** Android tints this and reads only its alpha. The stem and the face are bold enough for 24 dp. */
const SILHOUETTE = drawGrid(`
  ...wwww.......wwww...
  ...wwwwww...wwwwww...
  ...wwwwwww.wwwwwww...
  ....wwwwww.wwwwww....
  ......wwwwwwwww......
  .........www.........
  .........www.........
  .......wwwwwww.......
  .....wwwwwwwwwww.....
  ...wwwwwwwwwwwwwww...
  ..wwwwwwwwwwwwwwwww..
  ..wwwwwwwwwwwwwwwww..
  .wwww..wwwwwww..wwww.
  .wwww..wwwwwww..wwww.
  wwwww..wwwwwww..wwwww
  wwwwwwww.www.wwwwwwww
  wwwwwwwww...wwwwwwwww
  wwwwwwwwwwwwwwwwwwwww
  wwwwwwwwwwwwwwwwwwwww
  .wwwwwwwwwwwwwwwwwww.
  ...wwwwwwwwwwwwwww...
`);

/** The scene behind the mascot, at the adaptive icon's size. */
function drawBackground(): Raster {
  const { bands } = SKY_PALETTES.day;
  const { ground, hill } = TERRAIN_PALETTES.spring;
  const cloud = drawCloud(CLOUD_GRIDS.small, SKY_PALETTES.day);
  const size = ADAPTIVE_ICON_SIZE;
  const background = new Raster(size, size).fillRect(0, 0, size, size, bands[0]);
  bands.forEach((color, index) =>
    background.fillRect(0, 8 + index * SKY_BAND_HEIGHT, size, size, color),
  );
  background.drawRaster(cloud, 0, 14).drawRaster(cloud, 31, 10);
  fillEllipse(background, { x: 7, y: 34, radiusX: 14, radiusY: 5 }, hill);
  fillEllipse(background, { x: 41, y: 34, radiusX: 14, radiusY: 4 }, hill);
  background.fillRect(0, 32, size, size, RAMPS.leaf.highlight);
  fillEllipse(background, { x: 24, y: 34, radiusX: 12, radiusY: 2 }, ground.base);
  return background;
}

/**
 * Centers `layers` on a square of `size`, and crops what is larger. The result is doubled, because
 * an odd-sized layer is half a pixel off an even center.
 */
function centerLayers(size: number, ...layers: Raster[]): Raster {
  const icon = new Raster(size * 2, size * 2);
  for (const layer of layers) {
    icon.drawRaster(scaleRaster(layer, 2), size - layer.width, size - layer.height);
  }
  return icon;
}

export const appIcons = {
  icon: { raster: centerLayers(ICON_SIZE, drawBackground(), MASCOT), scale: 16 },
  'adaptive-icon': { raster: centerLayers(ADAPTIVE_ICON_SIZE, MASCOT), scale: 9 },
  'adaptive-icon-background': { raster: drawBackground(), scale: 18 },
  'adaptive-icon-monochrome': { raster: centerLayers(ADAPTIVE_ICON_SIZE, SILHOUETTE), scale: 9 },
  'notification-icon': { raster: centerLayers(NOTIFICATION_ICON_SIZE, SILHOUETTE), scale: 2 },
  'splash-icon': { raster: centerLayers(ICON_SIZE, MASCOT), scale: 16 },
} satisfies ImageSet;

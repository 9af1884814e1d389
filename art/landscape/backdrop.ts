import { Raster } from '../lib';

import { landscapeSprites } from '.';

/** Composes a spring day without clouds or trees. The ground starts at row `horizonY`. */
export function drawSpringBackdrop(width: number, height: number, horizonY: number): Raster {
  const sky = landscapeSprites['landscape/sky-day'];
  const hills = landscapeSprites['landscape/hills-spring-day'];
  return new Raster(width, height)
    .drawRaster(sky, 0, horizonY - sky.height)
    .drawRaster(hills, 0, horizonY - hills.height)
    .drawRaster(landscapeSprites['landscape/ground-spring-day'], 0, horizonY);
}

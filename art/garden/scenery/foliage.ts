import {
  addGroundShadow,
  addOutline,
  type Color,
  drawShadedBlob,
  pickElement,
  pickInteger,
  type Ramp,
  type Random,
  Raster,
} from '../../lib';
import { drawGrid } from '../../palette';
import { drawLobe } from '../../trees/lobe';

const MIN_TREE_WIDTH = 20;

/** Centers and radii as fractions of the canopy's size, from the back to the front. */
const TREE_LOBES = [
  { x: 0.5, y: 0.7, radius: 0.3 },
  { x: 0.77, y: 0.7, radius: 0.23 },
  { x: 0.23, y: 0.72, radius: 0.23 },
  { x: 0.72, y: 0.4, radius: 0.23 },
  { x: 0.48, y: 0.26, radius: 0.26 },
  { x: 0.26, y: 0.44, radius: 0.22 },
  { x: 0.52, y: 0.6, radius: 0.21 },
];
const BUSH_LOBES = [
  { x: 0.5, y: 0.38, radius: 0.38 },
  { x: 0.66, y: 0.66, radius: 0.34 },
  { x: 0.34, y: 0.66, radius: 0.34 },
];

export const TRUNK = drawGrid(`
  .55666655.
  ..566665..
  ..576665..
  ..587665..
  ..587765..
  ..587665..
  ..577765..
  ..587765..
  .58776665.
  5875776565
  .55.555.5.
`);

export function drawCanopy(width: number, height: number, ramp: Ramp, random: Random): Raster {
  const canopy = new Raster(width, height);
  for (const { x, y, radius } of width < MIN_TREE_WIDTH ? BUSH_LOBES : TREE_LOBES) {
    const lobe = {
      x: 1 + x * (width - 2),
      y: 1 + y * (height - 2),
      radiusX: radius * (width - 2),
      radiusY: radius * (height - 2),
    };
    drawLobe(canopy, lobe, ramp, {
      random,
      brightnessOffset: (0.45 - x) * 0.55 + (0.45 - y) * 0.9,
    });
  }
  return addOutline(canopy, ramp.outline);
}

/** Draws a result of `drawDetail` at evenly spread positions inside the silhouette of `target`. */
export function scatterDetails(
  target: Raster,
  spacing: number,
  random: Random,
  drawDetail: () => Raster,
): Raster {
  for (let row = 0; row * spacing < target.height; row++) {
    for (let left = (row % 2) * Math.floor(spacing / 2); left < target.width; left += spacing) {
      const detail = drawDetail();
      const x = left + pickInteger(random, 0, 2);
      const y = row * spacing + pickInteger(random, 2, 4);
      const isInside =
        target.getPixel(x - 1, y - 1) &&
        target.getPixel(x + detail.width, y + detail.height) &&
        target.getPixel(x - 1, y + detail.height) &&
        target.getPixel(x + detail.width, y - 1);
      if (isInside) target.drawRaster(detail, x, y);
    }
  }
  return target;
}

export function addBlossoms(foliage: Raster, colors: Color[], random: Random): Raster {
  const color = pickElement(random, colors);
  return scatterDetails(foliage, 4, random, () => {
    const size = pickInteger(random, 1, 2);
    return new Raster(size, size).fillRect(0, 0, size, size, color);
  });
}

export function addTrunk(canopy: Raster): Raster {
  const tree = new Raster(canopy.width, canopy.height + TRUNK.height - 3);
  tree.drawAnchored(TRUNK, tree.width / 2, tree.height).drawRaster(canopy);
  return addGroundShadow(tree, tree.width * 0.4);
}

const HEDGE_HEIGHT = 13;

export function drawHedge(width: number, ramp: Ramp, random: Random): Raster {
  const hedge = new Raster(width, HEDGE_HEIGHT);
  const rows = [
    { y: 4.5, brightnessOffset: 0.35 },
    { y: 8.5, brightnessOffset: -0.55 },
  ];
  for (const { y, brightnessOffset } of rows) {
    for (let x = 5; x < width; x += pickInteger(random, 3, 5)) {
      const blob = { x: Math.min(x, width - 5), y, radiusX: 4, radiusY: 3.5 };
      drawShadedBlob(hedge, blob, ramp, { random, brightnessOffset });
    }
  }
  return addGroundShadow(addOutline(hedge, ramp.outline), width);
}

// Positions and lengths here are fractions of the canvas width, so one design serves every size.
import { drawShadedBlob, type Ramp, type Random, Raster, selectTone } from '../lib';

import { drawLobe } from './lobe';

/** Paints foliage, without an outline, across the whole width of `canvas`. */
export type CanopyRenderer = (canvas: Raster, ramp: Ramp, random: Random) => void;

interface Cluster {
  x: number;
  y: number;
  radius: number;
}

/** In pixels: a narrower canopy has no room for leaf clumps. */
const MIN_CLUMPED_WIDTH = 20;

/** Paints `clusters` in order, so later ones lie in front. Lower ones are darker. */
export function createClusterRenderer(clusters: Cluster[]): CanopyRenderer {
  return (canvas, ramp, random) => {
    const { width } = canvas;
    const drawCluster = width < MIN_CLUMPED_WIDTH ? drawShadedBlob : drawLobe;
    for (const { x, y, radius } of clusters) {
      const pixelRadius = radius * width + 0.25;
      const ellipse = { x: x * width, y: y * width, radiusX: pixelRadius, radiusY: pixelRadius };
      const brightnessOffset = (0.55 - y) * 0.7 + (0.5 - x) * 0.5;
      drawCluster(canvas, ellipse, ramp, { random, brightnessOffset });
    }
  };
}

/** Calls `visit` for the centered pixels of one row, with each one's offset from -1 to 1. */
function forEachRowPixel(
  canvas: Raster,
  halfWidth: number,
  visit: (x: number, offset: number) => void,
): void {
  const centerX = Math.floor(canvas.width / 2);
  const span = Math.round(halfWidth);
  for (let x = -span; x <= span; x++) visit(centerX + x, x / (span + 1));
}

export const drawPine: CanopyRenderer = (canvas, ramp) => {
  const height = canvas.width;
  const tierCount = Math.min(5, Math.ceil(height / 5));
  const maxHalfWidth = Math.floor(canvas.width / 2);
  for (let tierIndex = 0; tierIndex < tierCount; tierIndex++) {
    const top = Math.round((height * tierIndex) / tierCount);
    const bottom = Math.round((height * (tierIndex + 1)) / tierCount);
    const topHalfWidth = (maxHalfWidth * tierIndex * 0.65) / tierCount;
    const bottomHalfWidth = (maxHalfWidth * (tierIndex + 2)) / (tierCount + 1);
    for (let y = top; y < bottom; y++) {
      const progress = (y - top) / (bottom - top - 1);
      const shade = tierIndex > 0 && y === top ? -0.7 : 0.1;
      forEachRowPixel(
        canvas,
        topHalfWidth + (bottomHalfWidth - topHalfWidth) * progress,
        (x, offset) => canvas.setPixel(x, y, selectTone(ramp, shade - offset)),
      );
    }
  }
};

export const drawCypress: CanopyRenderer = (canvas, ramp, random) => {
  const height = canvas.width;
  for (let y = 0; y < height; y++) {
    const profile = Math.sin(((y + 0.5) / height) ** 1.15 * Math.PI * 0.84);
    forEachRowPixel(canvas, profile * canvas.width * 0.24, (x, offset) =>
      canvas.setPixel(x, y, selectTone(ramp, (random() - 0.5) * 0.7 - offset)),
    );
  }
};

export const drawWillow: CanopyRenderer = (canvas, ramp, random) => {
  const { width } = canvas;
  const domeHeight = width * 0.55;
  forEachRowPixel(canvas, Math.floor(width / 2), (x, offset) => {
    const top = Math.round(domeHeight * Math.abs(offset) ** 2.4);
    const isFrontStrand = x % 2 === 0;
    const length = 0.62 + Math.abs(offset) * 0.32 + (isFrontStrand ? 0.1 + random() * 0.12 : 0);
    for (let y = top; y < length * width; y++) {
      const strandShade = !isFrontStrand && y > top + width * 0.2 ? -0.6 : 0;
      canvas.setPixel(
        x,
        y,
        selectTone(ramp, 0.75 - (y / width) * 0.8 - offset * 0.5 + strandShade),
      );
    }
  });
};

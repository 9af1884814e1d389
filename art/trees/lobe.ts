import {
  type BlobOptions,
  drawShadedBlob,
  type Ellipse,
  fillEllipse,
  type Ramp,
  Raster,
  selectTone,
} from '../lib';

const CLUMP_RADIUS = 2.3;
const CLUMP_SPACING = 3.8;

/** A lobe of foliage: a lit ellipse with a ring of small leaf clumps along its edge. */
export function drawLobe(
  canopy: Raster,
  lobe: Ellipse,
  ramp: Ramp,
  { random, brightnessOffset }: Required<BlobOptions>,
): void {
  const spanX = lobe.radiusX - CLUMP_RADIUS;
  const spanY = lobe.radiusY - CLUMP_RADIUS;
  drawShadedBlob(canopy, { ...lobe, radiusX: spanX + 1, radiusY: spanY + 1 }, ramp, {
    random,
    brightnessOffset,
  });
  for (const distance of [1, 0.45]) {
    const clumpCount = Math.round((Math.PI * (spanX + spanY) * distance) / CLUMP_SPACING);
    const startAngle = random() * Math.PI;
    for (let index = 0; index < clumpCount; index++) {
      const angle = startAngle + (index / clumpCount) * 2 * Math.PI;
      const offsetX = Math.cos(angle) * distance;
      const offsetY = Math.sin(angle) * distance;
      const center = {
        x: Math.round(lobe.x + offsetX * spanX),
        y: Math.round(lobe.y + offsetY * spanY),
      };
      const tone = selectTone(ramp, brightnessOffset + 0.1 - offsetX * 0.35 - offsetY * 0.7);
      fillEllipse(canopy, { ...center, radiusX: CLUMP_RADIUS, radiusY: CLUMP_RADIUS - 0.4 }, tone);
      canopy.fillRect(
        center.x - 1,
        center.y - 1,
        2,
        1,
        selectTone(ramp, brightnessOffset + 0.55 - offsetY * 0.6),
      );
    }
  }
}

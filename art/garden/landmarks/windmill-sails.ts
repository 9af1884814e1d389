import { addOutline, type Color, fillEllipse, joinFrames, Raster } from '../../lib';
import { RAMPS } from '../../palette';

const { cream, wood } = RAMPS;

const SAIL_LENGTH = 22;
const SAIL_START = 6;
const SAIL_WIDTH = 6.5;
const SAIL_FRAME_SIZE = 50;
const SAIL_FRAME_COUNT = 8;
const QUARTER_TURN = Math.PI / 2;

function getSailColor(distanceAlong: number, distanceAcross: number): Color | undefined {
  if (distanceAlong < 0 || distanceAlong > SAIL_LENGTH) return undefined;
  if (Math.abs(distanceAcross) < 0.9) return wood.base;
  if (distanceAlong < SAIL_START || distanceAcross < 0 || distanceAcross > SAIL_WIDTH) {
    return undefined;
  }
  return (distanceAlong - SAIL_START) % 4 > 3 ? cream.shadow : cream.highlight;
}

function drawSailFrame(rotation: number): Raster {
  const frame = new Raster(SAIL_FRAME_SIZE, SAIL_FRAME_SIZE);
  const center = SAIL_FRAME_SIZE / 2;
  for (let y = 0; y < SAIL_FRAME_SIZE; y++) {
    for (let x = 0; x < SAIL_FRAME_SIZE; x++) {
      const offsetX = x + 0.5 - center;
      const offsetY = y + 0.5 - center;
      for (let sailIndex = 0; sailIndex < 4; sailIndex++) {
        const cosine = Math.cos(rotation + sailIndex * QUARTER_TURN);
        const sine = Math.sin(rotation + sailIndex * QUARTER_TURN);
        const color = getSailColor(
          offsetX * cosine + offsetY * sine,
          offsetY * cosine - offsetX * sine,
        );
        if (color) frame.setPixel(x, y, color);
      }
    }
  }
  fillEllipse(frame, { x: center, y: center, radiusX: 3, radiusY: 3 }, wood.shadow);
  return addOutline(frame.fillRect(center - 1, center - 1, 2, 2, wood.highlight), wood.outline);
}

export function drawSailStrip(): Raster {
  return joinFrames(
    Array.from({ length: SAIL_FRAME_COUNT }, (_, index) =>
      drawSailFrame((0.5 + index / SAIL_FRAME_COUNT) * QUARTER_TURN),
    ),
  );
}

import { addOutline, type Color, fillEllipse, type Ramp, Raster, selectTone } from '../../lib';
import { addGroundShadow, joinFrames } from '../grid';
import { GARDEN_RAMPS } from '../ramps';

import { drawDoor, ROUND_WINDOW } from './building-parts';
import { drawRoof } from './roof';

const { cream, stone, wood } = GARDEN_RAMPS;

const WIDTH = 32;
const HEIGHT = 52;
const TOWER_TOP = 13;
const STONE_TOP = 39;
const CAP_ROW_WIDTHS = [2, 6, 10, 12, 14, 16, 18, 18, 20, 20, 22, 22, 24];

function drawTower(): Raster {
  const tower = new Raster(WIDTH, HEIGHT);
  for (let y = TOWER_TOP; y < HEIGHT - 1; y++) {
    const halfWidth = 9 + Math.floor((y - TOWER_TOP) / 7);
    for (let column = -halfWidth; column < halfWidth; column++) {
      const isStone = y >= STONE_TOP;
      const isMortar =
        isStone && (y % 3 === 0 || (column + WIDTH + Math.floor(y / 3) * 3) % 6 === 0);
      const isShaded = isMortar || y < TOWER_TOP + 4;
      const brightness = 0.25 - (column / halfWidth) * 0.75 - (isShaded ? 0.7 : 0);
      tower.setPixel(WIDTH / 2 + column, y, selectTone(isStone ? stone : cream, brightness));
    }
  }
  return addOutline(tower, wood.outline);
}

export function drawWindmill(accent: Ramp, hasSnow: boolean): Raster {
  const cap = drawRoof({ rowWidths: CAP_ROW_WIDTHS, ramp: accent, pattern: 'shingles', hasSnow });
  return addGroundShadow(
    drawTower()
      .drawAnchored(cap, WIDTH / 2, cap.height)
      .drawAnchored(ROUND_WINDOW, WIDTH / 2, STONE_TOP - 3)
      .drawAnchored(drawDoor(accent), WIDTH / 2, HEIGHT),
  );
}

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

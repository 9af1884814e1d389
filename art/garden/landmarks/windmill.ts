import { addGroundShadow, addOutline, type Ramp, Raster, selectTone } from '../../lib';
import { RAMPS } from '../../palette';

import { drawDoor, ROUND_WINDOW } from './building-parts';
import { drawRoof } from './roof';

const { cream, stone, wood } = RAMPS;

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

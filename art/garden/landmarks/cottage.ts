import { addGroundShadow, Raster, repeatTile } from '../../lib';
import { drawGrid, RAMPS } from '../../palette';

import { drawDoor, GLASS, PAPER, ROUND_WINDOW } from './building-parts';
import { drawRoof } from './roof';

const { brick, cream, patina, pink, scarlet, wood } = RAMPS;

const WIDTH = 48;
const HEIGHT = 43;
const WALL_WIDTH = 40;
const WALL_HEIGHT = 20;
const ROOF_ROW_WIDTHS = [30, 32, 32, 34, 34, 36, 36, 38, 38, 40, 40, 42, 42, 44, 44, 46, 46];

const CHIMNEY = drawGrid(`
  mmmmmmmm
  mNNOOoom
  mmmmmmmm
  .mOonom.
  .mnOonm.
  .mOonom.
  .mnOonm.
`);

const DORMER = drawGrid(
  `
  .......AA.......
  ......AEDA......
  .....AEDCCA.....
  ....AEDAACCA....
  ...AEDAbbACCA...
  ..AEDAbccbACCA..
  .AEDAbcddcbACCA.
  AEDAbcddddcbACBA
  AAAbcddddddcbAAA
  ..5cddddddddc5..
  ..5dddddddddc5..
  ..5dddddddddc5..
  ..555555555555..
  `,
  cream,
  brick,
);

const WINDOW_GRID = `
  .6666666.
  .6ed6dc6.
  .6dc6cc6.
  .6666666.
  .6dc6cb6.
  .6cC6bD6.
  3D32C32C2
  588888775
  .5555555.
`;

const FOUNDATION_TILE = drawGrid(`
  NOOon
  ooonn
`);

const STRING_LIGHT_TILE = drawGrid(
  `
  ..e..
  ..c..
  `,
  PAPER,
);

function drawWall(hasSnow: boolean): Raster {
  const window = drawGrid(WINDOW_GRID, GLASS, hasSnow ? scarlet : pink);
  const innerWidth = WALL_WIDTH - 2;
  return new Raster(WALL_WIDTH, WALL_HEIGHT)
    .fillRect(0, 0, WALL_WIDTH, WALL_HEIGHT, wood.outline)
    .fillRect(1, 0, innerWidth, WALL_HEIGHT - 1, wood.base)
    .fillRect(2, 0, innerWidth - 2, WALL_HEIGHT - 1, cream.light)
    .fillRect(2, 0, innerWidth - 2, 4, cream.base)
    .fillRect(2, 0, innerWidth - 2, 2, cream.shadow)
    .drawRaster(repeatTile(FOUNDATION_TILE, innerWidth), 1, WALL_HEIGHT - 3)
    .drawRaster(window, 4, 5)
    .drawRaster(window, WALL_WIDTH - 4 - window.width, 5)
    .drawAnchored(drawDoor(patina), WALL_WIDTH / 2, WALL_HEIGHT);
}

export function drawCottage(hasSnow: boolean): Raster {
  const centerX = WIDTH / 2;
  const eavesY = HEIGHT - WALL_HEIGHT + 1;
  const roof = drawRoof({ rowWidths: ROOF_ROW_WIDTHS, ramp: brick, pattern: 'shingles', hasSnow });
  return addGroundShadow(
    new Raster(WIDTH, HEIGHT)
      .drawAnchored(drawWall(hasSnow), centerX, HEIGHT)
      .drawRaster(CHIMNEY, 30, 0)
      .drawAnchored(roof, centerX, eavesY)
      .drawAnchored(repeatTile(STRING_LIGHT_TILE, WIDTH - 3), centerX, eavesY + 1)
      .drawAnchored(DORMER, centerX, eavesY - 2)
      .drawAnchored(ROUND_WINDOW, centerX, eavesY - 3),
  );
}

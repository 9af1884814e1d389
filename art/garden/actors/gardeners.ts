import { createRamp, type SpriteSet } from '../../lib';
import { COLORS, drawGrid, RAMPS } from '../../palette';

import { type Character, drawPoseStrip, type Pose } from './bodies';

const { blue, maple, patina, scarlet, straw, wood } = RAMPS;
const SKIN = createRamp(wood.outline, COLORS.skinShadow, COLORS.skin, COLORS.skin, COLORS.skin);
const POSES: Pose[] = ['idle', 'walk', 'work'];

const STRAW_HAT_HEAD_GRID = `
  ....eeeddc....
  ...eeddddcb...
  ...DDCCCCBB...
  eeeddddddddccb
  .cccccccccbbb.
  ...76SSSS66...
  ...7sksssks...
  ...Ssksssks...
  ...Spssssps...
  ....SssssS....
`;

const HEADSCARF_HEAD_GRID = `
  ....ddddcc....
  ...ddwccwcb...
  .dcdccccccbb..
  dcbcbDDCDCCB..
  .c.DDCssCsCB..
  ..DCsksssksB..
  ..CCsksssksB..
  .DCBpsssspsCB.
  .CB.SssssS.B..
`;

const GARDENERS: Character[] = [
  { head: drawGrid(STRAW_HAT_HEAD_GRID, straw, scarlet), clothes: blue, hands: SKIN },
  { head: drawGrid(HEADSCARF_HEAD_GRID, patina, maple), clothes: scarlet, hands: SKIN },
];

export const gardenerSprites: SpriteSet = Object.fromEntries(
  GARDENERS.flatMap((gardener, index) =>
    POSES.map((pose) => [`gardener/${index}-${pose}`, drawPoseStrip(gardener, pose)]),
  ),
);

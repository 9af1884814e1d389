import { addGroundShadow, joinFrames, type Ramp, Raster } from '../../lib';
import { drawGrid } from '../../palette';
import { addRampOutline } from '../outlined-grid';

/** A character that faces right. In the limb grids `a`-`e` are clothes and `A`-`E` are hands. */
export interface Character {
  head: Raster;
  clothes: Ramp;
  hands: Ramp;
}

interface PoseFrame {
  torso: keyof typeof TORSO_GRIDS;
  legs: keyof typeof LEG_GRIDS;
  /** Pixels by which the head sinks into the torso. */
  headOffset: number;
}

const FRAME_WIDTH = 16;
const FRAME_HEIGHT = 19;
const TORSO_HEIGHT = 4;

const TORSO_GRIDS = {
  rest: `
    ....ddcwwcdc....
    ...dcdccccbcb...
    ...DCdcyccbCB...
    .....cccbbb.....
  `,
  swing: `
    ....ddcwwcdc....
    ..DdcdccccbcDC..
    .....dcyccb.....
    .....cccbbb.....
  `,
  reach: `
    ....ddcwwcdc....
    ....cdccccddcDC.
    .....dDCccb.....
    .....cccbbb.....
  `,
  waveIn: `
    .............ED.
    .............DC.
    ..............c.
    ..............c.
    ..............c.
    ..............c.
    ..............c.
    .............cb.
    ....ddcwwcdccb..
    ...dcdccccb.....
    ...DCdcyccb.....
    .....cccbbb.....
  `,
  waveOut: `
    ..............ED
    ..............DC
    ...............c
    ...............c
    ..............cb
    .............cb.
    ....ddcwwcdccb..
    ...dcdccccb.....
    ...DCdcyccb.....
    .....cccbbb.....
  `,
};

const LEG_GRIDS = {
  stand: `
    .....cb..cb.....
    .....76..766....
  `,
  stride: `
    ...7cb....cb6...
    ...6......76....
  `,
  pass: `
    ......cbcb......
    .......766......
  `,
  sit: '...776cb.cb776..',
};

const POSE_FRAMES = {
  idle: [
    { torso: 'rest', legs: 'stand', headOffset: 0 },
    { torso: 'rest', legs: 'stand', headOffset: 1 },
  ],
  walk: [
    { torso: 'swing', legs: 'stride', headOffset: 1 },
    { torso: 'rest', legs: 'pass', headOffset: 0 },
  ],
  work: [
    { torso: 'reach', legs: 'stand', headOffset: 0 },
    { torso: 'reach', legs: 'stand', headOffset: 1 },
  ],
  wave: [
    { torso: 'waveIn', legs: 'stand', headOffset: 0 },
    { torso: 'waveOut', legs: 'stand', headOffset: 0 },
  ],
  nap: [
    { torso: 'rest', legs: 'sit', headOffset: 1 },
    { torso: 'rest', legs: 'sit', headOffset: 2 },
  ],
} satisfies Record<string, PoseFrame[]>;

export type Pose = keyof typeof POSE_FRAMES;

function drawFrame(
  { head, clothes, hands }: Character,
  { torso, legs, headOffset }: PoseFrame,
): Raster {
  const centerX = FRAME_WIDTH / 2;
  const legRaster = drawGrid(LEG_GRIDS[legs], clothes);
  const hipY = FRAME_HEIGHT - legRaster.height;
  const figure = new Raster(FRAME_WIDTH, FRAME_HEIGHT)
    .drawAnchored(legRaster, centerX, FRAME_HEIGHT)
    .drawAnchored(drawGrid(TORSO_GRIDS[torso], clothes, hands), centerX, hipY)
    .drawAnchored(head, centerX, hipY - TORSO_HEIGHT + headOffset);
  return addGroundShadow(addRampOutline(figure), 6);
}

export function drawPoseStrip(character: Character, pose: Pose): Raster {
  return joinFrames(POSE_FRAMES[pose].map((frame) => drawFrame(character, frame)));
}

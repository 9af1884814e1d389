import type { Tool } from '@/packages/api/types';

import type { Ramp, SpriteSet } from '../../lib';
import { drawGrid, RAMPS } from '../../palette';

import { drawPoseStrip, type Pose } from './bodies';

const TOOL_RAMPS: Record<Tool, Ramp> = {
  claude_code: RAMPS.orange,
  cursor: RAMPS.purple,
  codex: RAMPS.teal,
  gemini_cli: RAMPS.blue,
};

const HEAD_GRID = `
  .....ed.....
  .....cb.....
  .....m......
  ..eeddddcc..
  .edkkkkkkcb.
  OdkkkkkkkkbO
  odkkkkkkkkbn
  .dkkkkkkkkb.
  .dckkkkkkbb.
  ..cccbbbbb..
`;
const FACE_LEFT = 3;
const FACE_TOP = 5;

const FACE_GRIDS = {
  walk: `
    .V..V.
    .V..V.
    ......
  `,
  work: `
    .4..4.
    .4..4.
    ..33..
  `,
  wave: `
    YY..YY
    yy..yy
    ......
  `,
  nap: `
    ......
    oo..oo
    ......
  `,
} satisfies Partial<Record<Pose, string>>;

export const agentSprites: SpriteSet = Object.fromEntries(
  Object.entries(TOOL_RAMPS).flatMap(([tool, ramp]) =>
    Object.entries(FACE_GRIDS).map(([pose, faceGrid]) => {
      const head = drawGrid(HEAD_GRID, ramp).drawRaster(drawGrid(faceGrid), FACE_LEFT, FACE_TOP);
      const character = { head, clothes: RAMPS.stone, hands: ramp };
      return [`agent/${tool}-${pose}`, drawPoseStrip(character, pose as Pose)];
    }),
  ),
);

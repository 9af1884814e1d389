import { createRamp, mapPixels, type Ramp, Raster } from '../../lib';
import { drawGrid } from '../../palette';

/** Panes and paper lanterns have ramps of their own, by which `extractLights` finds them. */
export const GLASS = createRamp('#27548e', '#3a86c7', '#58b4e5', '#93dcf4', '#e6fbfe');
export const PAPER = createRamp('#6b4639', '#e0c49c', '#f3e3c2', '#fcf3dc', '#fffcf2');

const LIT_COLORS = new Map(
  [GLASS, PAPER].flatMap((ramp) => [
    [ramp.shadow, '#f5a53a'],
    [ramp.base, '#ffc94f'],
    [ramp.light, '#ffe27a'],
    [ramp.highlight, '#fff7c4'],
  ]),
);

/** Returns only the glass and paper of `building`, lit from inside. */
export function extractLights(building: Raster): Raster {
  return mapPixels(building, (color) => LIT_COLORS.get(color));
}

export const ROUND_WINDOW = drawGrid(
  `
  .6666.
  6eddc6
  6ddcc6
  6dccb6
  6ccbb6
  .6666.
  `,
  GLASS,
);

export function drawDoor(ramp: Ramp): Raster {
  return drawGrid(
    `
    ..555555..
    .5ddcdcb5.
    5dcaaaacb5
    5dcEDDCcb5
    5dcDCCBcb5
    5dcaaaacb5
    5dcbdcbcb5
    5dcbdcbYb5
    5dcbdcbzb5
    5dcbdcbcb5
    5ccbccbbb5
    mNNNOOOOom
    mooooonnnm
    `,
    ramp,
    GLASS,
  );
}

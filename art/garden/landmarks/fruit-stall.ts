import { createRampLegend, parseGrid, type Ramp, Raster } from '../../lib';
import { BASE_LEGEND, RAMPS } from '../../palette';
import { addPropEffects } from '../scenery/prop-effects';
import type { SeasonPalette } from '../seasons';

import { PAPER } from './building-parts';

const STALL_GRID = `
  ...dddwwwwddddwwwwddddwwwwddd...
  ..ddddwwwwddddwwwwddddwwwwdddd..
  ..dccwwwwwdcccwwwwdcccwwwwwccc..
  .dcccwwwwdccccwwwwdccccwwwwcccc.
  .dccwwwwwdccccwwwwdccccwwwwwccc.
  dcccwwwwdcccccwwwwdcccccwwwwcccb
  bbbbOOOObbbbbbOOOObbbbbbOOOObbbb
  cccbNNNOcccccbNNNOcccccbNNNOcccb
  .cb..NO..cccb..NO..cccb..NO..cb.
  ..76...5................5...76..
  ..87...ED..............ED...87..
  ..87...DC..............DC...87..
  ..87........................87..
  ..87........................87..
  ..87..Ff......43......Yy....87..
  ..87FffrFf..433243..YyygYy..87..
  ..8FfrFffrf43243322YygYyygg.87..
  .999999999699999999699999999998.
  .877777777687777777687777777776.
  99999999999999999999999999999988
  .666666666666666666666666666666.
  .888788878887kkkkkk788878887876.
  .888788878887kwkFfk788878887876.
  .888788878887kkkfrk788878887876.
  .777677767776777777677767776766.
`;

export function drawFruitStall(accent: Ramp, palette: SeasonPalette): Raster {
  const legend = {
    ...BASE_LEGEND,
    ...createRampLegend('abcde', accent),
    ...createRampLegend('ABCDE', PAPER),
    ...createRampLegend('RrfFH', RAMPS.scarlet),
  };
  return addPropEffects(parseGrid(STALL_GRID, legend), palette);
}

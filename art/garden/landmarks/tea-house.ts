import { addGroundShadow, mirrorRaster, type Ramp, Raster } from '../../lib';
import { drawGrid, RAMPS } from '../../palette';

import { PAPER } from './building-parts';
import { drawRoof } from './roof';

const WIDTH = 50;
const HEIGHT = 42;
const UPPER_ROOF_ROW_WIDTHS = [16, 16, 18, 20, 24, 30, 32];
const LOWER_ROOF_ROW_WIDTHS = [24, 26, 28, 30, 34, 38, 44, 48, 46];

const FACADE = drawGrid(
  `
  ..55555555555555555555555555555555555555..
  ..56bbb7bbb7bbb66BBBBBBBB66bbb7bbb7bbb65..
  ..57ccc8ccc8ccc76DCCBDCCB76ccc8ccc8ccc65..
  ..57ddd8ddd8ddd76DCwwwwCB76ddd8ddd8ddd65..
  ..578888888888876DCCwwCCB768888888888865..
  ..57eed8eed8eed76CCB5CCBB76eed8eed8eed65..
  ..57edd8edd8edd765555555576edd8edd8edd65..
  ..57ddd8ddd8ddd765bbbbbb576ddd8ddd8ddd65..
  ..5788888888888765bccccb5768888888888865..
  ..57edd8edd8edd765cc11cc576edd8edd8edd65..
  ..57ddc8ddc8ddc765c12211576ddc8ddc8ddc65..
  ..57666666666667657777765766666666666665..
  555555555555555555555555555555555555555555
  599999899999899999899999899999899999899985
  577777777777777mmmmmmmmmmmm777777777777765
  .5565555555555mNNNNNOOOOOOom5555555555655.
  ..565.........mooooooonnnnnm.........565..
  ..555..........mmmmmmmmmmmm..........555..
  `,
  PAPER,
  RAMPS.indigo,
);

const LOFT = drawGrid(
  `
  5666666666666666666665
  57bbb7bbbb77bbbb7bbb65
  57ddd7dddd77dddd7ddd65
  57ddd7dddd77dddd7ddd65
  `,
  PAPER,
);

const PAPER_LANTERN = drawGrid(
  `
  ..5..
  .AAA.
  ADdCA
  AdecA
  ACcBA
  .AAA.
  ..y..
  `,
  PAPER,
  RAMPS.scarlet,
);

const EAVE_TIP_GRID = `
  aa..
  ada.
  acda
`;

function drawCurvedRoof(rowWidths: number[], ramp: Ramp, hasSnow: boolean): Raster {
  const roof = drawRoof({ rowWidths, ramp, pattern: 'ribs', hasSnow });
  const tip = drawGrid(EAVE_TIP_GRID, ramp);
  const tipTop = rowWidths.indexOf(Math.max(...rowWidths)) - 2;
  return roof
    .drawRaster(tip, 0, tipTop)
    .drawRaster(mirrorRaster(tip), roof.width - tip.width, tipTop);
}

export function drawTeaHouse(accent: Ramp, hasSnow: boolean): Raster {
  const centerX = WIDTH / 2;
  const eavesY = HEIGHT - FACADE.height + 1;
  const lowerRoof = drawCurvedRoof(LOWER_ROOF_ROW_WIDTHS, accent, hasSnow);
  const loftBottom = eavesY - lowerRoof.height;
  return addGroundShadow(
    new Raster(WIDTH, HEIGHT)
      .drawAnchored(FACADE, centerX, HEIGHT)
      .drawAnchored(LOFT, centerX, loftBottom)
      .drawAnchored(lowerRoof, centerX, eavesY)
      .drawAnchored(
        drawCurvedRoof(UPPER_ROOF_ROW_WIDTHS, accent, hasSnow),
        centerX,
        loftBottom - LOFT.height,
      )
      .drawRaster(PAPER_LANTERN, 1, eavesY)
      .drawRaster(PAPER_LANTERN, WIDTH - 1 - PAPER_LANTERN.width, eavesY),
  );
}

import { AREA_HEIGHT, AREA_WIDTH } from '@/packages/sprites/garden-layout';

import { createRampLegend, parseGrid, pickElement, pickInteger, Raster } from '../../lib';
import { BASE_LEGEND } from '../../palette';

import { AreaCanvas } from './area-canvas';

const TUFT_COUNT = 170;
const WILDFLOWER_COUNT = 70;

// In these grids `a`-`e` index the ground ramp and `f` is a flower color.
const TUFT_GRIDS = ['b.b .b.', 'a.a .a.', '..b.. b.b.b .bbb.', 'e.e .e.', 'e', '.e e.', 'b b'];
const DRIFT_GRIDS = ['.eee. b...b', 'bb', 'e', '.ee.. bbbbb', 'e', 'bbb'];
const WILDFLOWER_GRIDS = ['.f. fyf .f. .a.', 'f a', 'f.. a.f ..a', 'ff .a'];
const WINTER_DETAIL_GRIDS = ['8.8 .7. bbb', '.e. eVe .e.', 'a.. ..a', '.ee. Oonn bbbb'];

/** A smooth pattern in [-2, 2] that repeats at the area's size, so that adjacent areas join. */
function getPatchLevel(x: number, y: number): number {
  const angleX = (x / AREA_WIDTH) * 2 * Math.PI;
  const angleY = (y / AREA_HEIGHT) * 2 * Math.PI;
  return (
    Math.sin(3 * angleX + 2.5 * Math.sin(3 * angleY)) +
    Math.sin(9 * angleY + 0.9 * Math.sin(2 * angleX + 1))
  );
}

function drawDetail({ palette, random }: AreaCanvas, grids: string[]): Raster {
  return parseGrid(pickElement(random, grids), {
    ...BASE_LEGEND,
    ...createRampLegend('abcde', palette.ground),
    f: pickElement(random, palette.flowerColors),
  });
}

function scatterOnGround(canvas: AreaCanvas, grids: string[], count: number): void {
  for (let index = 0; index < count; index++) {
    const x = pickInteger(canvas.random, 0, AREA_WIDTH - 5);
    const y = pickInteger(canvas.random, 0, AREA_HEIGHT - 4);
    canvas.ground.drawRaster(drawDetail(canvas, grids), x, y);
  }
}

export function drawLawn(canvas: AreaCanvas): void {
  const { ground: ramp, hasSnow } = canvas.palette;
  canvas.ground.fillRect(0, 0, AREA_WIDTH, AREA_HEIGHT, ramp.base);
  canvas.ground.forEachPixel((x, y) => {
    const level = getPatchLevel(x, y) + ((x + y) % 2) * 0.22;
    if (level > 0.95) canvas.ground.setPixel(x, y, ramp.light);
    if (level < -1.2) canvas.ground.setPixel(x, y, ramp.shadow);
  });
  scatterOnGround(canvas, hasSnow ? DRIFT_GRIDS : TUFT_GRIDS, TUFT_COUNT);
  scatterOnGround(
    canvas,
    hasSnow ? WINTER_DETAIL_GRIDS : WILDFLOWER_GRIDS,
    hasSnow ? WILDFLOWER_COUNT / 2 : WILDFLOWER_COUNT,
  );
}

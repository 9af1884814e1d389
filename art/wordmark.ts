import { addOutline, type Color, mapPixels, Raster, type SpriteSet } from './lib';
import { COLORS, drawGrid, RAMPS } from './palette';

const { leaf, wood } = RAMPS;

const LETTERS = drawGrid(`
  .www.........www...........................................wwww.........................
  wwwww.......wwwww..........................................wwww.........................
  wwwwww.....wwwwww..........................................wwww.................wwww....
  wwwwwww...wwwwwww..........................................wwww.................wwww....
  wwwwwwww.wwwwwwww..........................................wwww.................wwww....
  wwwwwwwwwwwwwwwww....wwwwwwww......wwwwwwww.....wwwwwwww...wwwwwwwwww....wwww..wwwwwwwww
  wwwwwwwwwwwwwwwww...wwwwwwwwww....wwwwwwwwww...wwwwwwwwww..wwwwwwwwwww...wwww..wwwwwwwww
  wwww.wwwwwww.wwww..wwwwwwwwwwww..wwwwwwwwwww..wwwwwwwwwww..wwwwwwwwwwww..wwww..wwwwwwwww
  wwww..wwwww..wwww..wwwww..wwwww..wwww.........wwww.........wwwww..wwwww..wwww...wwww....
  wwww...www...wwww..wwww....wwww..wwww.........wwww.........wwww....wwww..wwww...wwww....
  wwww.........wwww..wwww....wwww..wwwwwwwww....wwwwwwwww....wwww....wwww..wwww...wwww....
  wwww.........wwww..wwww....wwww...wwwwwwwww....wwwwwwwww...wwww....wwww..wwww...wwww....
  wwww.........wwww..wwww....wwww....wwwwwwwww....wwwwwwwww..wwww....wwww..wwww...wwww....
  wwww.........wwww..wwww....wwww.........wwww.........wwww..wwww....wwww..wwww...wwww....
  wwww.........wwww..wwwww..wwwww.........wwww.........wwww..wwwww..wwwww..wwww...wwwww...
  wwww.........wwww..wwwwwwwwwwww..wwwwwwwwwww..wwwwwwwwwww..wwwwwwwwwwww..wwww...wwwwwwww
  wwww.........wwww...wwwwwwwwww...wwwwwwwwww...wwwwwwwwww...wwwwwwwwwww...wwww....wwwwwww
  wwww.........wwww....wwwwwwww.....wwwwwwww.....wwwwwwww.....wwwwwwwww....wwww.....wwwwww
`);

/** The dot of the "i". */
const SPROUT = drawGrid(`
  .......443
  443...4332
  3332.33321
  .3322322..
  ...121....
  ....21....
  ....21....
`);
const SPROUT_LEFT = 70;

const TOP_MARGIN = 3;
const EXTRUSION_DEPTH = 2;
/** How far the moss hangs down from a letter's top edge. Repeats by column. */
const MOSS_DEPTHS = [2, 2, 3, 2, 1, 1, 2, 2, 1, 2, 3];
const FIRST_SHADED_ROW = 13;
const SHADED_COLOR = '#fdf0c8';

function getLetterColor(x: number, y: number): Color {
  let topRow = 0;
  while (!LETTERS.getPixel(x, topRow)) topRow++;

  if (y === topRow) return leaf.light;
  if (y < topRow + MOSS_DEPTHS[x % MOSS_DEPTHS.length]) return leaf.base;
  return y < FIRST_SHADED_ROW ? COLORS.white : SHADED_COLOR;
}

function drawWordmark(): Raster {
  const shadow = mapPixels(LETTERS, () => leaf.outline);
  const side = mapPixels(LETTERS, (_color, _x, y) =>
    y === LETTERS.height - 1 ? wood.light : leaf.outline,
  );
  const face = mapPixels(LETTERS, (_color, x, y) => getLetterColor(x, y));
  const wordmark = new Raster(LETTERS.width + 2, TOP_MARGIN + LETTERS.height + EXTRUSION_DEPTH + 1)
    .drawRaster(shadow, 1, TOP_MARGIN + EXTRUSION_DEPTH)
    .drawRaster(side, 1, TOP_MARGIN + 1)
    .drawRaster(face, 1, TOP_MARGIN)
    .drawRaster(SPROUT, 1 + SPROUT_LEFT, 1);
  return addOutline(wordmark, leaf.outline);
}

export const wordmarkSprites: SpriteSet = { 'glyph/wordmark': drawWordmark() };

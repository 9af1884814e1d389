import { parseGrid } from './grid';

const LEGEND = { r: '#ff0000' };

it('reads legend keys as colors and dots as transparent', () => {
  const raster = parseGrid('r. .r', LEGEND);

  expect([raster.getPixel(0, 1), raster.getPixel(1, 1)]).toEqual([undefined, '#ff0000']);
});

it('rejects a row of a different length', () => {
  expect(() => parseGrid('rr rrr', LEGEND)).toThrow('grid row 1 "rrr" has length 3: expected 2');
});

it('rejects a key that is not in the legend', () => {
  expect(() => parseGrid('rx', LEGEND)).toThrow('has key "x", which is not in the legend');
});

import { Raster } from './raster';

it('does not wrap a pixel past the right edge into the next row', () => {
  const raster = new Raster(2, 2).setPixel(2, 0, '#ffffff');

  expect(raster.getPixel(0, 1)).toBeUndefined();
});

it.each([
  { background: '#ffffff', expected: '#7f7f7f' },
  { background: '#00000080', expected: '#000000c0' },
])('blends translucent black over $background', ({ background, expected }) => {
  const raster = new Raster(1, 1).setPixel(0, 0, background).setPixel(0, 0, '#00000080');

  expect(raster.getPixel(0, 0)).toBe(expected);
});

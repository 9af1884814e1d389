import { appIcons } from './app-icons';
import { isOpaque } from './lib';

/** Android guarantees only a centered circle of 66 dp on an adaptive icon's 108 dp. */
const SAFE_ZONE_RATIO = 66 / 108;

it.each(['icon', 'adaptive-icon-background'])('makes every pixel of %s opaque', (name) => {
  const { raster } = appIcons[name];

  const opaquePixels = raster.listPixels().filter(({ color }) => isOpaque(color));

  expect(opaquePixels.length).toBe(raster.width * raster.height);
});

it.each(['adaptive-icon', 'adaptive-icon-monochrome'])('keeps %s inside the safe zone', (name) => {
  const { raster } = appIcons[name];
  const center = (raster.width - 1) / 2;

  const distances = raster.listPixels().map(({ x, y }) => Math.hypot(x - center, y - center));

  expect(Math.max(...distances)).toBeLessThan((raster.width * SAFE_ZONE_RATIO) / 2);
});

it('draws the notification icon in white only', () => {
  const colors = appIcons['notification-icon'].raster.listPixels().map(({ color }) => color);

  expect([...new Set(colors)]).toEqual(['#ffffff']);
});

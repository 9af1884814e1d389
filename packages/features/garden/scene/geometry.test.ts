import { areaThemeValues } from '@/packages/api/types';
import { getAreaLayout, PLOT_HEIGHT, PLOT_WIDTH } from '@/packages/sprites/garden-layout';

import { getAreaVariant, toPoints } from './geometry';

describe.each(areaThemeValues)('the %s layout', (theme) => {
  const { plots } = getAreaLayout(theme, 0);

  it('has a position for each of the 24 plots', () => {
    expect(plots).toHaveLength(24);
  });

  it('keeps every plot on a 320 pt screen', () => {
    const halfWidth = Math.max(...plots.map(({ x }) => toPoints(Math.abs(x) + PLOT_WIDTH / 2)));

    expect(halfWidth).toBeLessThanOrEqual(160);
  });

  it('has no overlapping plots', () => {
    const overlapping = plots.filter((plot) =>
      plots.some(
        (other) =>
          other !== plot &&
          Math.abs(other.x - plot.x) < PLOT_WIDTH &&
          Math.abs(other.y - plot.y) < PLOT_HEIGHT,
      ),
    );

    expect(overlapping).toEqual([]);
  });
});

it('selects the next variant each time that a theme repeats', () => {
  const variants = [0, 1, 5, 9, 13].map((index) => getAreaVariant({ index, theme: 'pond' }));

  expect(variants).toEqual([0, 0, 1, 2, 0]);
});

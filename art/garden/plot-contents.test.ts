import { PLOT_HEIGHT, PLOT_WIDTH } from '@/packages/sprites/garden-layout';

import { decorSprites } from './decor';
import { plantSprites } from './plants';

it('fits every plant and decor item into one plot', () => {
  const oversizedNames = Object.entries({ ...plantSprites, ...decorSprites })
    .filter(([name]) => !name.startsWith('sway/'))
    .filter(([, { width, height }]) => width > PLOT_WIDTH || height > PLOT_HEIGHT)
    .map(([name]) => name);

  expect(oversizedNames).toEqual([]);
});

import { treeSpeciesValues } from '@/packages/api/types';

import { mapPixels, trimRaster } from '../lib';

import { treeSprites } from '.';

it.each(treeSpeciesValues)(
  'each size of %s is at least 2 pixels taller than the previous one',
  (species) => {
    const [small, medium, large, extraLarge] = ['S', 'M', 'L', 'XL'].map(
      (size) => trimRaster(treeSprites[`tree/summer-${species}-${size}`]).height,
    );

    expect(Math.min(medium - small, large - medium, extraLarge - large)).toBeGreaterThanOrEqual(2);
  },
);

it('gives each species its own silhouette', () => {
  const silhouettes = treeSpeciesValues.map((species) =>
    JSON.stringify(mapPixels(treeSprites[`tree/summer-${species}-S`], () => '#000000')),
  );

  expect(new Set(silhouettes).size).toBe(treeSpeciesValues.length);
});

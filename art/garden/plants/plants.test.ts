import { plantKindValues } from '@/packages/api/types';

import { plantSprites } from '.';

it.each([0, 1, 2, 3, 4])('draws every kind differently at stage %i', (stage) => {
  const rasters = plantKindValues.map((kind) =>
    JSON.stringify(plantSprites[`plant/${kind}-${stage}`]),
  );

  expect(new Set(rasters).size).toBe(plantKindValues.length);
});

it.each(plantKindValues)('draws %s larger at each of stages 3 and 4', (kind) => {
  const [young, budding, mature] = [2, 3, 4].map(
    (stage) => plantSprites[`plant/${kind}-${stage}`].listPixels().length,
  );

  expect(budding).toBeGreaterThan(young);
  expect(mature).toBeGreaterThan(budding);
});

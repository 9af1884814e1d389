import { calculateGroupLayout } from './group-layout';

it('centers a single slime', () => {
  expect(calculateGroupLayout(1, 390).positions).toEqual([{ leftPercent: 50, rowIndex: 0 }]);
});

it.each([
  [0, 1],
  [5, 1],
  [6, 2],
  [11, 2],
])('arranges %i slimes in %i rows', (slimeCount, expectedRowCount) => {
  expect(calculateGroupLayout(slimeCount, 390).rowCount).toBe(expectedRowCount);
});

it.each([2, 6, 9, 10, 11])('gives each of %i slimes its own visible position', (slimeCount) => {
  const visiblePositions = calculateGroupLayout(slimeCount, 390)
    .positions.filter(({ leftPercent }) => leftPercent >= 10 && leftPercent <= 90)
    .map((position) => JSON.stringify(position));

  expect(new Set(visiblePositions).size).toBe(slimeCount);
});

it.each([
  [320, 2],
  [360, 3],
])('draws five slimes in a window of %i points at scale %i', (windowWidth, expectedScale) => {
  expect(calculateGroupLayout(5, windowWidth).scale).toBe(expectedScale);
});

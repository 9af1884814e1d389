import { calculateGroupLayout } from './group-layout';

it('centers a single slime', () => {
  expect(calculateGroupLayout(1).positions).toEqual([{ leftPercent: 50, rowIndex: 0 }]);
});

it.each([
  [0, 1],
  [5, 1],
  [6, 2],
  [11, 2],
])('arranges %i slimes in %i rows', (slimeCount, expectedRowCount) => {
  expect(calculateGroupLayout(slimeCount).rowCount).toBe(expectedRowCount);
});

it.each([2, 6, 9, 10, 11])('gives each of %i slimes its own visible position', (slimeCount) => {
  const visiblePositions = calculateGroupLayout(slimeCount)
    .positions.filter(({ leftPercent }) => leftPercent >= 10 && leftPercent <= 90)
    .map((position) => JSON.stringify(position));

  expect(new Set(visiblePositions).size).toBe(slimeCount);
});

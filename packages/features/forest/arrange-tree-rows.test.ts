import { createDailyStat } from '@/dev/in-memory-server/daily-stat-fixtures';
import { listMonthDates } from '@/packages/lib/calendar-dates';

import { arrangeTreeRows } from './arrange-tree-rows';

/** Each tree has one minute more than the one before. */
function createTrees(count) {
  return listMonthDates('2027-01')
    .slice(0, count)
    .map((date, index) => createDailyStat(date, [index + 1, 'S']).tree!);
}

it.each([
  [0, []],
  [1, [1]],
  [7, [3, 4]],
  [31, [7, 8, 8, 8]],
])('arranges %i trees in rows of %j', (count, expected) => {
  expect(arrangeTreeRows(createTrees(count)).map((row) => row.length)).toEqual(expected);
});

it('puts the tallest trees in the back row', () => {
  const [backRow] = arrangeTreeRows(createTrees(7));

  expect(backRow.map((tree) => tree.minutes)).toEqual([5, 6, 7]);
});

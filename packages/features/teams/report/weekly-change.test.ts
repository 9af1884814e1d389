import { calculateWeeklyChange } from './weekly-change';

it.each([
  [112, 100, { direction: 'up', percent: 12 }],
  [0, 100, { direction: 'down', percent: 100 }],
  [999, 1000, { direction: 'unchanged', percent: 0 }],
  [50, 0, null],
])('compares %i minutes with %i in the week before', (minutes, previousMinutes, expected) => {
  const report = { totals: { minutes }, previousTotals: { minutes: previousMinutes } };

  expect(calculateWeeklyChange(report)).toEqual(expected);
});

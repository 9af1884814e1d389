import { getChartScaleMinutes } from './chart-scale';

it.each([
  [[0, 3], 60],
  [[95, 200], 200],
])('scales days of %j minutes to %i', (dayMinutes, expected) => {
  expect(getChartScaleMinutes(dayMinutes.map((minutes) => ({ minutes })))).toBe(expected);
});

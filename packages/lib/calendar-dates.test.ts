import { addDays, addMonths, getWeekStart, listMonthDates, listWeeks } from './calendar-dates';

it.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2024-09-07', 1, '2024-09-08'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it('steps months across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it('puts Sunday in the week of the Monday before it', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});

it.each([
  ['2027-02', 4],
  ['2027-04', 5],
  ['2027-05', 6],
])('%s spans %i weeks', (month, expected) => {
  expect(listWeeks(listMonthDates(month))).toHaveLength(expected);
});

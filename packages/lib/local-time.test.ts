import { getLocalTime } from './local-time';

it.each([
  ['2027-04-28T00:00', { date: '2027-04-28', hour: 0 }],
  ['2027-04-28T23:59:59', { date: '2027-04-28', hour: 23 }],
  ['2027-04-29T00:00', { date: '2027-04-29', hour: 0 }],
])('reads the local date and hour at %s', (time, expected) => {
  jest.setSystemTime(new Date(time));

  expect(getLocalTime()).toEqual(expected);
});

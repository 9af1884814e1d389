import { createFormatters } from './formatters';

it.each([
  ['en', 0, '0m'],
  ['en', 59, '59m'],
  ['en', 120, '2h'],
  ['en', 206, '3h 26m'],
  ['en', 60_001, '1,000h 1m'],
  ['ko', 206, '3시간 26분'],
  ['ja', 206, '3時間26分'],
])('formats a duration in %s: %i minutes', (language, minutes, expected) => {
  expect(createFormatters(language).formatDuration(minutes)).toBe(expected);
});

it.each([
  ['en', 'Wednesday, April 28'],
  ['ko', '4월 28일 수요일'],
  ['ja', '4月28日水曜日'],
])('formats a calendar date in %s', (language, expected) => {
  expect(createFormatters(language).formatDate('2027-04-28', 'full')).toBe(expected);
});

it.each([
  ['en', '2027-04-28T12:01:00Z', 'just now'],
  ['en', '2027-04-28T11:01:00Z', '59 min ago'],
  ['en', '2027-04-27T12:01:00Z', '23 h ago'],
  ['en', '2027-04-27T12:00:00Z', '1 day ago'],
  ['ko', '2027-04-27T12:00:00Z', '1일 전'],
])('formats the time since a timestamp in %s: %s', (language, timestamp, expected) => {
  const now = Date.parse('2027-04-28T12:00:00Z');

  expect(createFormatters(language).formatTimeAgo(timestamp, now)).toBe(expected);
});

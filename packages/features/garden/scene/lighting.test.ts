import { getLighting, getSkyPhase } from './lighting';

it.each([
  [0, 'night'],
  [4, 'night'],
  [5, 'dawn'],
  [8, 'day'],
  [16, 'day'],
  [17, 'dusk'],
  [20, 'night'],
])('shows hour %i as %s', (hour, expected) => {
  expect(getSkyPhase(hour)).toBe(expected);
});

it.each([
  ['day', 'sun', 'day'],
  ['day', 'rain', 'overcast'],
  ['night', 'rain', 'night'],
] as const)('lights %s with %s as %s', (phase, weather, expected) => {
  expect(getLighting(phase, weather)).toBe(expected);
});

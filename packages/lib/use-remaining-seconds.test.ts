import { renderHook } from '@testing-library/react-native';

import { useRemainingSeconds } from './use-remaining-seconds';

it.each([
  [-5000, 30],
  [999, 30],
  [1000, 29],
  [45_000, 0],
])('%d ms after the start, %d of 30 seconds remain', (elapsedMs, expected) => {
  const startMs = Date.now() - elapsedMs;

  const { result } = renderHook(() => useRemainingSeconds(startMs, 30));

  expect(result.current).toBe(expected);
});

import { act, renderHook } from '@testing-library/react-native';

import { useNow } from './use-now';

beforeEach(() => jest.setSystemTime(5500));

it.each([
  [29_000, 5500],
  [60_000, 65_500],
])('steps once a minute from the time of mounting: %i ms later', (elapsedMs, expected) => {
  const { result } = renderHook(() => useNow(60_000));

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});

it('shares one timer among all readers', () => {
  renderHook(() => [useNow(1000), useNow(60_000)]);

  expect(jest.getTimerCount()).toBe(1);
});

it('stops the timer when the last reader unmounts', () => {
  const { unmount } = renderHook(() => useNow(1000));

  unmount();

  expect(jest.getTimerCount()).toBe(0);
});

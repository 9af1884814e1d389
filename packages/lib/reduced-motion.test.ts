import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ReducedMotionProvider, useIsMotionReduced } from './reduced-motion';

// Reanimated warns whenever its setting is overridden.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it('starts with the setting at launch', () => {
  const { result } = renderHook(useIsMotionReduced, { wrapper: ReducedMotionProvider });

  expect(result.current).toBe(true);
});

it('follows a change of the setting', () => {
  const { result } = renderHook(useIsMotionReduced, { wrapper: ReducedMotionProvider });
  const [eventName, listener] = jest.mocked(AccessibilityInfo.addEventListener).mock.lastCall;

  act(() => listener(false));

  expect(eventName).toBe('reduceMotionChanged');
  expect(result.current).toBe(false);
});

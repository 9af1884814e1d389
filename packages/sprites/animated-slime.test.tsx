import { render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { AnimatedSlime } from './animated-slime';

const SLIME = { color: 0, sproutLevel: 1 };

function getTransformAfter(elapsedMs) {
  jest.advanceTimersByTime(elapsedMs);
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('animated-slime')).transform);
}

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

it('squashes while it is idle', () => {
  render(<AnimatedSlime slime={SLIME} />);

  expect(getTransformAfter(750).scaleY).toBeCloseTo(0.95);
});

it('hops when hopCount changes', () => {
  render(<AnimatedSlime slime={SLIME} hopCount={0} />);

  screen.rerender(<AnimatedSlime slime={SLIME} hopCount={1} />);

  expect(getTransformAfter(270).translateY).toBeLessThan(-15);
});

it('returns to rest when it is paused', () => {
  render(<AnimatedSlime slime={SLIME} />);
  jest.advanceTimersByTime(400);

  screen.rerender(<AnimatedSlime slime={SLIME} isPaused />);

  expect(getTransformAfter(350).scaleY).toBe(1);
});

it('is still under Reduce Motion', () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  render(<AnimatedSlime slime={SLIME} />);

  expect(getTransformAfter(750).scaleY).toBe(1);
});

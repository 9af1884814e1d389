import { act, renderHook } from '@testing-library/react-native';

import { createPlot } from '@/dev/in-memory-server/garden-fixtures';
import type { GardenAction } from '@/packages/api/types';

import { useHighlight } from './use-highlight';

function renderPlayingHighlight(actionCount: number) {
  const actions = Array.from({ length: actionCount }, (_, plotId): GardenAction => ({
    kind: 'water',
    plot: createPlot(plotId),
  }));
  const hook = renderHook(useHighlight, { initialProps: true });
  act(() => hook.result.current.playHighlight(actions));
  return hook;
}

/** Advances in small steps, because each phase sets its timer after a render. */
function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50) {
    act(() => jest.advanceTimersByTime(50));
  }
}

it('moves to the second action after the first has shown its result', () => {
  const { result } = renderPlayingHighlight(2);

  advanceTime(1800);

  expect(result.current.highlight).toMatchObject({ phase: 'work', steps: [{ plot: { id: 1 } }] });
});

it('plays a hundred actions within six seconds', () => {
  const { result } = renderPlayingHighlight(100);

  advanceTime(6000);

  expect(result.current.highlight).toBeUndefined();
});

it('keeps playing when a later tick has no actions', () => {
  const { result } = renderPlayingHighlight(2);

  act(() => result.current.playHighlight([]));

  expect(result.current.highlight?.steps).toHaveLength(2);
});

it('ends when it is disabled', () => {
  const { result, rerender } = renderPlayingHighlight(2);

  rerender(false);

  expect(result.current.highlight).toBeUndefined();
});

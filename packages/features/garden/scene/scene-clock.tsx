import { createContext, useCallback, useEffect, useMemo, type ReactNode } from 'react';
import {
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type FrameInfo,
} from 'react-native-reanimated';

import { useRequiredContext } from '@/packages/lib/use-required-context';

const MOTION_UPDATES_PER_SECOND = 30;
const SPRITE_FRAME_MS = 140;

interface SceneClock {
  /** False while the tab is hidden and under Reduce Motion. The clock then stands still. */
  isRunning: boolean;
  elapsedSeconds: DerivedValue<number>;
  elapsedFrames: DerivedValue<number>;
}

const SceneClockContext = createContext<SceneClock | null>(null);

export function useSceneClock(): SceneClock {
  return useRequiredContext(SceneClockContext, 'SceneClockContext');
}

interface SceneClockProviderProps {
  isRunning: boolean;
  children: ReactNode;
}

/** Every looping animation in the scene is a function of this one clock on the UI thread. */
export function SceneClockProvider({ isRunning, children }: SceneClockProviderProps): ReactNode {
  const elapsedMs = useSharedValue(0);
  const advanceClock = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      elapsedMs.set(elapsedMs.get() + (timeSincePreviousFrame ?? 0));
    },
    [elapsedMs],
  );
  const frameCallback = useFrameCallback(advanceClock, false);
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  const elapsedSeconds = useDerivedValue(
    () =>
      Math.floor((elapsedMs.get() / 1000) * MOTION_UPDATES_PER_SECOND) / MOTION_UPDATES_PER_SECOND,
  );
  const elapsedFrames = useDerivedValue(() => Math.floor(elapsedMs.get() / SPRITE_FRAME_MS));
  const clock = useMemo(
    () => ({ isRunning, elapsedSeconds, elapsedFrames }),
    [isRunning, elapsedSeconds, elapsedFrames],
  );

  return <SceneClockContext value={clock}>{children}</SceneClockContext>;
}

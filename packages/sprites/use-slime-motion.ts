import { useEffect, useRef } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const IDLE_CYCLE_MS = 4500;
const HOP_DURATION_MS = 560;

/** Loops from 0 to 1 while `isEnabled`, and rests at 0 otherwise. */
export function useIdleProgress(isEnabled: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    if (!isEnabled) return;
    progress.set(withRepeat(withTiming(1, { duration: IDLE_CYCLE_MS, easing: Easing.linear }), -1));
    return () => progress.set(0);
  }, [isEnabled, progress]);
  return progress;
}

/** Runs from 0 to 1 each time that `hopCount` changes while `isEnabled`. */
export function useHopProgress(hopCount: number, isEnabled: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  const previousHopCount = useRef(hopCount);
  useEffect(() => {
    if (isEnabled && hopCount !== previousHopCount.current) {
      progress.set(
        withSequence(
          withTiming(0, { duration: 0 }),
          withTiming(1, { duration: HOP_DURATION_MS, easing: Easing.linear }),
        ),
      );
    }
    previousHopCount.current = hopCount;
  }, [hopCount, isEnabled, progress]);
  return progress;
}

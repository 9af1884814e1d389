import { useClockValue } from './use-clock-value';

/** Counts down from `durationSeconds` at `startMs`, in epoch milliseconds, and stops at 0. */
export function useRemainingSeconds(startMs: number, durationSeconds: number): number {
  return useClockValue(() => {
    // The phone's clock can be set back to before `startMs`.
    const elapsedSeconds = Math.max(Math.floor((Date.now() - startMs) / 1000), 0);
    return Math.max(durationSeconds - elapsedSeconds, 0);
  });
}

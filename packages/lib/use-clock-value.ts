import { useSyncExternalStore } from 'react';

// Polling also notices a change of clock or time zone, which a timer set for a deadline would miss.
const POLL_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(
      () => listeners.forEach((notifyListener) => notifyListener()),
      POLL_INTERVAL_MS,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** A value derived from the time. All readers share one timer, so they change together. */
export function useClockValue<Value extends string | number>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToClock, getValue);
}

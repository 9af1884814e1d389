import { useSyncExternalStore } from 'react';

import { getLocalDate } from './calendar-dates';

// Polling also notices a change of clock or time zone, which a timer set for midnight would miss.
const POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The phone's date. The component renders again only when it changes. */
export function useLocalDate(): string {
  return useSyncExternalStore(subscribeToClock, getLocalDate);
}

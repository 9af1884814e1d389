import { useCallback, useSyncExternalStore } from 'react';

import type { SkyPhase } from '@/packages/sprites/landscape';

import { getSkyPhase } from './lighting';

const POLL_INTERVAL_MS = 60_000;

/** Hermes keeps the time zone at launch in `getHours`, whereas `Intl` follows a change. */
function getLocalHour(): number {
  return parseInt(
    new Date().toLocaleTimeString('en-GB', { hour: '2-digit', hourCycle: 'h23' }),
    10,
  );
}

/** Follows the phone's local time. No timer runs while `isVisible` is false. */
export function useSkyPhase(isVisible: boolean): SkyPhase {
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = isVisible ? setInterval(listener, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isVisible],
  );
  return useSyncExternalStore(subscribeToClock, () => getSkyPhase(getLocalHour()));
}

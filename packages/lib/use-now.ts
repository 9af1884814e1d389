import { useState } from 'react';

import { useClockValue } from './use-clock-value';

/** The time in epoch milliseconds: exact on mount, then rounded to steps of `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [mountedAtMs] = useState(Date.now);
  const stepCount = useClockValue(() => Math.round((Date.now() - mountedAtMs) / intervalMs));
  return mountedAtMs + stepCount * intervalMs;
}

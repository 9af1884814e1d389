import { getLocalDate } from './calendar-dates';
import { useClockValue } from './use-clock-value';

/** The phone's date. The component renders again only when it changes. */
export function useLocalDate(): string {
  return useClockValue(getLocalDate);
}

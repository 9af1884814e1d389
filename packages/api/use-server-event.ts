import { useEffect, useEffectEvent } from 'react';

import type { RealtimeEvents } from '@/packages/platform/realtime';
import { useServices } from '@/packages/platform/services';

/** Calls `listener` for each socket event of that name while the component is mounted. */
export function useServerEvent<Name extends keyof RealtimeEvents>(
  name: Name,
  listener: (payload: RealtimeEvents[Name]) => void,
): void {
  const { realtime } = useServices();
  const onEvent = useEffectEvent(listener);

  useEffect(() => realtime.addListener(name, (payload) => onEvent(payload)), [realtime, name]);
}

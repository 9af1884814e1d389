import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/packages/api/connection-status';
import { useTickGarden, type TickTrigger } from '@/packages/api/queries/garden';
import type { Garden, TickResult } from '@/packages/api/types';
import { useServerEvent } from '@/packages/api/use-server-event';

/** Ticks when the garden comes into view and, while it is in view, whenever it has work to show. */
export function useAutomaticTick(
  { energy, nextActionCost }: Garden,
  isVisible: boolean,
  onResult: (result: TickResult, trigger: TickTrigger) => void,
): void {
  const isEnabled = useIsOnline() && isVisible;
  const { mutate: requestTick, isError } = useTickGarden(onResult);

  function requestUpdateTick(): void {
    if (isEnabled) requestTick('update');
  }
  const onActionAffordable = useEffectEvent(requestUpdateTick);

  useEffect(() => {
    if (isEnabled) requestTick('open');
  }, [isEnabled, requestTick]);

  useEffect(() => {
    if (energy >= nextActionCost) onActionAffordable();
  }, [energy, nextActionCost]);

  useServerEvent('garden:actions', requestUpdateTick);
  useServerEvent('connect', () => {
    if (isEnabled && isError) requestTick('open');
  });
}

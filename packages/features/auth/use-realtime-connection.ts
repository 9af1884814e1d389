import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAuthSessionStore } from '@/packages/api/auth-context';
import { useIsOnline } from '@/packages/api/connection-status';
import { applyServerEvents } from '@/packages/api/server-events';
import { useIsForeground } from '@/packages/api/use-is-foreground';
import { useServices } from '@/packages/platform/services';

/** Keeps the socket open while the app is online and in the foreground. */
export function useRealtimeConnection(): void {
  const { realtime } = useServices();
  const { getToken } = useAuthSessionStore();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const stopApplyingEvents = applyServerEvents(realtime, queryClient);
    realtime.connect(getToken);
    return () => {
      stopApplyingEvents();
      realtime.disconnect();
    };
  }, [realtime, queryClient, getToken, isOnline, isForeground]);
}

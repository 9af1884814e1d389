import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { AuthContext } from '@/packages/api/auth-context';
import { AuthSessionStore } from '@/packages/api/auth-session-store';
import { useIsOnline } from '@/packages/api/connection-status';
import { useIsForeground } from '@/packages/api/use-is-foreground';
import { useServices } from '@/packages/platform/services';

/** Loads the stored sign-in, keeps its token fresh, and reports sign-outs to the server. */
export function AuthProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [store] = useState(() => new AuthSessionStore(services, services.secureStorage));
  const [isLoaded, setIsLoaded] = useState(false);
  const userId = useSyncExternalStore(store.subscribe, store.getUserId);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    store.loadSession().then(() => setIsLoaded(true), showBoundary);
  }, [store, showBoundary]);

  useEffect(() => {
    if (!isLoaded || !isOnline || !isForeground) return;
    // A failure needs no handling: both run again on the next reconnection or return to the app.
    void Promise.allSettled([store.refreshToken(), store.sendPendingRevocations()]);
  }, [store, userId, isLoaded, isOnline, isForeground]);

  return isLoaded && <AuthContext value={store}>{children}</AuthContext>;
}

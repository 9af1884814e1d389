import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import type { ConnectivityService } from '@/packages/platform/connectivity';

function reportAppState(state: AppStateStatus): void {
  focusManager.setFocused(state !== 'background');
}

/** Tells react-query when the phone is online and when the app is in the foreground. */
export function useQueryManagers(connectivity: ConnectivityService): void {
  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    // iOS also mounts the app when it launches it in the background to refresh the widgets.
    reportAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', reportAppState);
    return () => subscription.remove();
  }, []);
}

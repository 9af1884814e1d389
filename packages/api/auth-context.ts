import { createContext, useSyncExternalStore } from 'react';

import { useRequiredContext } from '@/packages/lib/use-required-context';

import type { AuthSessionStore } from './auth-session-store';
import type { ApiClient } from './client';

export const AuthContext = createContext<AuthSessionStore | null>(null);

export function useAuthSessionStore(): AuthSessionStore {
  return useRequiredContext(AuthContext, 'AuthContext');
}

export function useSignedInUserId(): string | undefined {
  const store = useAuthSessionStore();
  return useSyncExternalStore(store.subscribe, store.getUserId);
}

export function useApi(): ApiClient {
  return useAuthSessionStore().getApi();
}

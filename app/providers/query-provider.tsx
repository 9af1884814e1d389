import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider, type Persister } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, useState, type ReactNode } from 'react';

import { useAuthSessionStore, useSignedInUserId } from '@/packages/api/auth-context';
import { createCachePersister } from '@/packages/api/cache-persister';
import {
  isQueuedMutation,
  registerQueuedMutations,
  resumeQueuedMutations,
} from '@/packages/api/offline-queue';
import { createQueryClient } from '@/packages/api/query-client';
import { useShowToast } from '@/packages/components/toast';
import { translateError } from '@/packages/lib/i18n/translate-error';
import { useServices } from '@/packages/platform/services';

interface QueryProviderProps {
  /** A stored response may have caused the crash, and would cause it again before its refetch. */
  hasCrashed: boolean;
  children: ReactNode;
}

/** Gives each account its own query cache, restored from storage before `children` mount. */
export function QueryProvider({ hasCrashed, children }: QueryProviderProps): ReactNode {
  const { cacheStorage } = useServices();
  const userId = useSignedInUserId();
  const [persister] = useState(() =>
    createCachePersister(cacheStorage, {
      appVersion: Constants.expoConfig?.version,
      shouldDiscardResponses: hasCrashed,
    }),
  );

  useEffect(() => {
    // `buster` removes only a stored cache. This also cancels a write that is still pending.
    if (!userId) void persister.removeClient();
  }, [persister, userId]);

  return (
    <AccountQueryProvider key={userId} userId={userId} persister={persister}>
      {children}
    </AccountQueryProvider>
  );
}

interface AccountQueryProviderProps {
  userId: string | undefined;
  persister: Persister;
  children: ReactNode;
}

function AccountQueryProvider({
  userId,
  persister,
  children,
}: AccountQueryProviderProps): ReactNode {
  const store = useAuthSessionStore();
  const showToast = useShowToast();

  const [queryClient] = useState(() => {
    // A retry can outlive its sign-in. Its failure must not affect the next account.
    const isCurrentAccount = (): boolean => store.getUserId() === userId;
    const client = createQueryClient({
      onUnauthorized() {
        if (isCurrentAccount()) void store.clearSession();
      },
      onMutationError(error) {
        if (isCurrentAccount()) showToast(translateError(error), 'error');
      },
    });
    registerQueuedMutations(client, store.getApi());
    return client;
  });

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        buster: userId,
        maxAge: Infinity,
        dehydrateOptions: {
          // The default drops a query whose last refetch failed, although it still has data.
          shouldDehydrateQuery: (query) => query.state.data !== undefined,
          shouldDehydrateMutation: isQueuedMutation,
        },
      }}
      onSuccess={() => resumeQueuedMutations(queryClient)}
    >
      <RestoredContent>{children}</RestoredContent>
    </PersistQueryClientProvider>
  );
}

function RestoredContent({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}

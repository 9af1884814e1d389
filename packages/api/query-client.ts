import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode, isTransientError } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Set when the caller shows the error itself, or when the user did not ask for the change. */
      suppressErrorToast?: boolean;
    };
  }
}

const MAX_RETRY_COUNT = 1;

interface ErrorHandlers {
  onUnauthorized: () => void;
  onMutationError: (error: Error) => void;
}

export function createQueryClient({ onUnauthorized, onMutationError }: ErrorHandlers): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (getErrorCode(error) === 'unauthorized') onUnauthorized();
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (getErrorCode(error) === 'unauthorized') onUnauthorized();
        if (!mutation.meta?.suppressErrorToast) onMutationError(error);
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
        retryDelay: 300,
      },
      // A change made offline fails at once. Only the offline queue waits for the network.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

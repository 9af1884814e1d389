import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { isTransientError } from '../api-error';
import { useApi } from '../auth-context';
import { unwrapResponse } from '../client';
import type { PushToken } from '../types';

const MAX_RETRY_COUNT = 3;

export function useRegisterPushToken(): UseMutationResult<void, Error, PushToken> {
  const api = useApi();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: (body) => unwrapResponse(api.POST('/push-tokens', { body })),
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
  });
}

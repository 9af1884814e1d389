import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../auth-context';
import { unwrapResponse, type ApiClient } from '../client';
import type { Inbox } from '../types';
import { useApiQuery } from '../use-api-query';

const INBOX_KEY = ['inbox'];

export function createInboxQuery(api: ApiClient): UseQueryOptions<Inbox> {
  return { queryKey: INBOX_KEY, queryFn: () => unwrapResponse(api.GET('/inbox')) };
}

export function useInbox(): UseQueryResult<Inbox> {
  return useApiQuery(createInboxQuery(useApi()));
}

export function useMarkInboxRead(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: () => unwrapResponse(api.POST('/inbox/read')),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX_KEY }),
  });
}

import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../auth-context';
import { unwrapResponse, type ApiClient } from '../client';
import type { AbuseReason, BlockedUser } from '../types';
import { useApiQuery } from '../use-api-query';

const BLOCKED_USERS_KEY = ['user', 'blocks'];

export function createBlockedUsersQuery(api: ApiClient): UseQueryOptions<BlockedUser[]> {
  return {
    queryKey: BLOCKED_USERS_KEY,
    queryFn: async () => (await unwrapResponse(api.GET('/blocks'))).users,
  };
}

export function useBlockedUsers(): UseQueryResult<BlockedUser[]> {
  return useApiQuery(createBlockedUsersQuery(useApi()));
}

async function invalidateBlockDependents(queryClient: QueryClient): Promise<void> {
  const queryKeys = [BLOCKED_USERS_KEY, ['feed'], ['teams'], ['inbox']];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useBlockUser(userId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: () => unwrapResponse(api.PUT('/blocks/{userId}', { params: { path: { userId } } })),
    onSuccess: () => invalidateBlockDependents(queryClient),
  });
}

export function useUnblockUser(userId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.DELETE('/blocks/{userId}', { params: { path: { userId } } })),
    onSuccess: () => invalidateBlockDependents(queryClient),
  });
}

export function useReportUser(userId: string): UseMutationResult<void, Error, AbuseReason> {
  const api = useApi();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: (reason) => unwrapResponse(api.POST('/reports', { body: { userId, reason } })),
  });
}

import {
  useMutation,
  useQueryClient,
  type MutationMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../auth-context';
import { unwrapResponse } from '../client';
import type { User, UserUpdate } from '../types';
import { useApiQuery } from '../use-api-query';

export const USER_KEY = ['user'];

/** Mutations of one scope run in order, so the last tap wins and its response holds every change. */
export const USER_SCOPE = { id: 'user' };

export function useUserQuery(): UseQueryResult<User> {
  const api = useApi();
  return useApiQuery({ queryKey: USER_KEY, queryFn: () => unwrapResponse(api.GET('/me')) });
}

/** The signed-in user, which is loaded before any signed-in screen mounts. */
export function useUser(): User {
  const { data: user } = useUserQuery();
  if (!user) throw new Error('useUser was called before the user query had data');
  return user;
}

export function useUpdateUser(meta?: MutationMeta): UseMutationResult<User, Error, UserUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: USER_SCOPE,
    meta,
    mutationFn: (body) => unwrapResponse(api.PATCH('/me', { body })),
    onSuccess: (user) => queryClient.setQueryData(USER_KEY, user),
  });
}

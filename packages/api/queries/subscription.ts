import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../auth-context';
import { unwrapResponse } from '../client';
import type { Entitlement, Purchase, User } from '../types';
import { useApiQuery } from '../use-api-query';

import { USER_KEY } from './user';

const ENTITLEMENT_KEY = ['subscription'];

export function useEntitlement(): UseQueryResult<Entitlement> {
  const api = useApi();
  return useApiQuery({
    queryKey: ENTITLEMENT_KEY,
    queryFn: () => unwrapResponse(api.GET('/subscription')),
  });
}

export function useVerifyPurchase(): UseMutationResult<Entitlement, Error, Purchase> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: ({ platform, purchaseToken }) =>
      unwrapResponse(api.POST('/subscription', { body: { platform, purchaseToken } })),
    onSuccess(entitlement) {
      const { isPro } = entitlement;
      queryClient.setQueryData(ENTITLEMENT_KEY, entitlement);
      queryClient.setQueryData<User>(USER_KEY, (user) => user && { ...user, isPro });
      // Pro changes the items, the history and the team limit.
      void queryClient.invalidateQueries();
    },
  });
}

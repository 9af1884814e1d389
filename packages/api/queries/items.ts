import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../auth-context';
import { unwrapResponse } from '../client';
import type { Item, ItemId, Slime, User } from '../types';
import { useApiQuery } from '../use-api-query';

import { USER_KEY, USER_SCOPE } from './user';

const ITEMS_KEY = ['items'];

export function useItems(): UseQueryResult<Item[]> {
  const api = useApi();
  return useApiQuery({
    queryKey: ITEMS_KEY,
    queryFn: async () => (await unwrapResponse(api.GET('/items'))).items,
  });
}

/** The unlocked items that the user has not seen yet. */
export function useNewItems(): Item[] {
  return useItems().data?.filter((item) => item.isNew) ?? [];
}

type EquipmentChange = Pick<Item, 'id' | 'type' | 'equipped'>;

export function useUpdateItem(): UseMutationResult<Slime, Error, EquipmentChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: USER_SCOPE,
    mutationFn: ({ id, equipped }) =>
      unwrapResponse(
        api.PATCH('/items/{itemId}', { params: { path: { itemId: id } }, body: { equipped } }),
      ),
    onSuccess(slime) {
      queryClient.setQueryData<User>(USER_KEY, (user) => user && { ...user, slime });
      void queryClient.invalidateQueries({ queryKey: ITEMS_KEY });
    },
  });
}

export function useMarkItemsSeen(): UseMutationResult<void, Error, ItemId[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: (itemIds) => unwrapResponse(api.POST('/items/seen', { body: { itemIds } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ITEMS_KEY }),
  });
}

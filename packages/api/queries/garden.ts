import {
  useMutation,
  useQueryClient,
  type MutationMeta,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../auth-context';
import { unwrapResponse } from '../client';
import type { Focus, Garden, Placement, Season, TickResult } from '../types';
import { useApiQuery } from '../use-api-query';

const GARDEN_KEY = ['garden'];

/** Mutations of one scope run in order, so an older response never replaces a newer garden. */
const GARDEN_SCOPE = { id: 'garden' };

function storeGarden(queryClient: QueryClient, garden: Garden): void {
  queryClient.setQueryData(GARDEN_KEY, garden);
  // A read that is in flight may predate the mutation, so it starts again.
  void queryClient.invalidateQueries({ queryKey: GARDEN_KEY, fetchStatus: 'fetching' });
}

function useGardenMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Garden>,
  meta?: MutationMeta,
): UseMutationResult<Garden, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: GARDEN_SCOPE,
    meta,
    mutationFn,
    onSuccess: (garden) => storeGarden(queryClient, garden),
  });
}

export function useGarden(): UseQueryResult<Garden> {
  const api = useApi();
  return useApiQuery({ queryKey: GARDEN_KEY, queryFn: () => unwrapResponse(api.GET('/garden')) });
}

/** The season of the scenery outside the garden. It is spring until the garden has loaded. */
export function useSeason(): Season {
  return useGarden().data?.season ?? 'spring';
}

/** Why the app requests a tick: the garden came into view, or it changed while in view. */
export type TickTrigger = 'open' | 'update';

export function useTickGarden(
  onResult: (result: TickResult, trigger: TickTrigger) => void,
): UseMutationResult<TickResult, Error, TickTrigger> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: GARDEN_SCOPE,
    meta: { suppressErrorToast: true },
    mutationFn: () => unwrapResponse(api.POST('/garden/tick')),
    onSuccess(result, trigger) {
      storeGarden(queryClient, result.garden);
      onResult(result, trigger);
    },
  });
}

export function useUpdateFocus(): UseMutationResult<Garden, Error, Focus> {
  const api = useApi();
  return useGardenMutation((focus) => unwrapResponse(api.PATCH('/garden', { body: { focus } })));
}

export function usePlaceItem(): UseMutationResult<Garden, Error, Placement & { plotId: number }> {
  const api = useApi();
  return useGardenMutation(({ plotId, ...body }) =>
    unwrapResponse(api.PUT('/garden/plots/{plotId}/item', { params: { path: { plotId } }, body })),
  );
}

export function useRemoveDecor(): UseMutationResult<Garden, Error, number> {
  const api = useApi();
  return useGardenMutation(
    (plotId) =>
      unwrapResponse(api.DELETE('/garden/plots/{plotId}/item', { params: { path: { plotId } } })),
    { suppressErrorToast: true },
  );
}

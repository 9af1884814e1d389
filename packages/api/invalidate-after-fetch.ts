import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/**
 * Invalidates each query that matches `filters`, once its request in flight has settled. That
 * response may predate the change, and `invalidateQueries` alone would accept a first one as fresh.
 */
export async function invalidateAfterFetch(
  queryClient: QueryClient,
  filters?: QueryFilters,
): Promise<void> {
  const queries = queryClient.getQueryCache().findAll(filters);
  await Promise.all(
    queries.map(async ({ queryKey, state, promise }) => {
      if (state.fetchStatus === 'fetching') await Promise.allSettled([promise]);
      await queryClient.invalidateQueries({ queryKey, exact: true });
    }),
  );
}

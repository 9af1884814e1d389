import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * `useQuery`, except that a failed query stays failed until its refetch settles. react-query resets
 * a query without data to `pending` on each refetch, which would replace an error with a skeleton.
 */
export function useApiQuery<Body, Data = Body>(
  options: UseQueryOptions<Body, Error, Data>,
): UseQueryResult<Data> {
  const result = useQuery(options);
  const [failedResult, setFailedResult] = useState<UseQueryResult<Data>>();
  // False after `options.queryKey` has changed, or after a newer failure.
  const isSameFailure = failedResult?.errorUpdatedAt === result.errorUpdatedAt;

  if (result.isLoadingError && !isSameFailure) setFailedResult(result);
  return result.isLoading && isSameFailure
    ? { ...failedResult, fetchStatus: 'fetching', isFetching: true }
    : result;
}

import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createThrottledInvalidation } from './throttled-invalidation';

/** Invalidates a mounted query every 100 ms for `durationMs`. */
async function invalidateRepeatedly({ durationMs, latencyMs }) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, latencyMs, 'fresh')));
  const options = { queryKey: ['activity'], queryFn, initialData: 'cached', staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(jest.fn());
  const invalidateKey = createThrottledInvalidation(queryClient);

  const timer = setInterval(() => invalidateKey('activity'), 100);
  await jest.advanceTimersByTimeAsync(durationMs);
  clearInterval(timer);
  return { queryClient, queryFn };
}

it('refetches at once for the first event', async () => {
  const { queryFn } = await invalidateRepeatedly({ durationMs: 100, latencyMs: 50 });

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('refetches once more for the rest of a burst of 15 events', async () => {
  const { queryFn } = await invalidateRepeatedly({ durationMs: 1500, latencyMs: 50 });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('lets a slow request finish while events keep arriving', async () => {
  const { queryClient } = await invalidateRepeatedly({ durationMs: 6000, latencyMs: 5000 });

  expect(queryClient.getQueryData(['activity'])).toBe('fresh');
});

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { useApiQuery } from './use-api-query';

it("does not carry an error over to another key's first request", async () => {
  const queryClient = new QueryClient();
  const queryFn = () => Promise.reject(new Error('request failed'));
  const { result, rerender } = renderHook(
    (month) => useApiQuery({ queryKey: [month], queryFn, retry: false }),
    {
      initialProps: '2027-04',
      wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
    },
  );
  await waitFor(() => expect(result.current.status).toBe('error'));

  rerender('2027-03');

  expect(result.current.status).toBe('pending');
});

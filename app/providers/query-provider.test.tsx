import { useMutation } from '@tanstack/react-query';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';

import { createTestContext, renderApp } from '@/dev/testing/render-app';
import { useAuthSessionStore } from '@/packages/api/auth-context';
import { TEAM_MESSAGE_MUTATION_KEY } from '@/packages/api/offline-queue';
import { useSetting } from '@/packages/api/queries/account';
import { useUpdateUser } from '@/packages/api/queries/user';

import { AppProviders } from './app-providers';

async function renderProviders(services) {
  const { result } = renderHook(
    () => ({
      store: useAuthSessionStore(),
      sendMessage: useMutation({ mutationKey: TEAM_MESSAGE_MUTATION_KEY }).mutate,
      setFeedVisible: useSetting({ createUpdate: (feedVisible) => ({ feedVisible }) })[1],
      updateUser: useUpdateUser().mutate,
    }),
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );
  await waitFor(() => expect(result.current).not.toBeNull());
  return result.current;
}

it('removes a stored cache when the app starts signed out', async () => {
  const { services } = createTestContext({ isSignedIn: false });
  await services.cacheStorage.setItem(
    'query-cache',
    JSON.stringify({ timestamp: 1, buster: 'user-1', clientState: { queries: [], mutations: [] } }),
  );

  await renderProviders(services);

  expect([...services.cacheStorage.values.values()].join()).not.toContain('user-1');
});

it("leaves none of the user's data in storage after the server ends the sign-in", async () => {
  const { server, services } = renderApp();
  await screen.findByLabelText('Forest');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  server.failRoute('GET /me', 401, 'unauthorized');

  await act(async () => server.realtime.emitServerEvent('disconnect'));
  await screen.findByLabelText('Email');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect([...services.cacheStorage.values.values()].join()).not.toContain('Robin');
});

it("does not send a waiting change with the next account's token", async () => {
  const { server, services } = createTestContext();
  const fetch = jest.fn(services.fetch);
  const { store, setFeedVisible } = await renderProviders({ ...services, fetch });
  server.stallRoute('PATCH /me');
  await act(async () => [false, true].forEach((isVisible) => setFeedVisible(isVisible)));
  await act(() => store.saveSession({ token: 'second-token', userId: 'user-2' }));

  server.restoreRoute('PATCH /me');
  await waitFor(() => expect(server.getRequestBodies('PATCH /me')).toHaveLength(2));

  const [lastRequest] = fetch.mock.calls.findLast(([{ method }]) => method === 'PATCH');
  expect(lastRequest.headers.get('Authorization')).toBeNull();
});

it('saves the later of two quick profile changes when the first is slower', async () => {
  const { server, services } = createTestContext();
  const fetch = jest.fn(services.fetch);
  const { updateUser } = await renderProviders({ ...services, fetch });
  fetch.mockImplementationOnce(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, 500));
    return services.fetch(...args);
  });

  await act(async () => [1, 2].forEach((slimeColor) => updateUser({ slimeColor })));
  await waitFor(() => expect(server.getRequestBodies('PATCH /me')).toHaveLength(2));

  expect(server.state.user.slimeColor).toBe(2);
});

describe('a retry that outlives its sign-in', () => {
  /** The first attempt fails with 500, and the retry with 401. */
  async function retryAfterAccountChange() {
    const { server, services } = createTestContext();
    const fetch = jest.fn(services.fetch);
    const { store, sendMessage } = await renderProviders({ ...services, fetch });
    server.failRoute('POST /teams/{id}/kudos');
    await act(async () =>
      sendMessage({ id: 'message-1', kind: 'kudos', teamId: 'team-0', toUserId: 'coder-2' }),
    );
    await act(() => jest.advanceTimersByTimeAsync(100));

    server.failRoute('POST /teams/{id}/kudos', 401, 'unauthorized');
    await act(() => store.saveSession({ token: 'second-token', userId: 'user-2' }));
    await act(() => jest.advanceTimersByTimeAsync(2000));
    const requests = fetch.mock.calls.map(([request]) => request);
    return { store, retryRequest: requests.filter(({ url }) => url.endsWith('/kudos'))[1] };
  }

  it("does not send the next account's token", async () => {
    const { retryRequest } = await retryAfterAccountChange();

    expect(retryRequest.headers.get('Authorization')).toBeNull();
  });

  it('does not sign the next account out', async () => {
    const { store } = await retryAfterAccountChange();

    expect(store.getUserId()).toBe('user-2');
  });
});

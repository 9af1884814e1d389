import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';

import { InMemoryStorage } from '@/dev/fakes/in-memory-storage';
import { InMemoryServer } from '@/dev/in-memory-server/in-memory-server';

import { createCachePersister } from './cache-persister';
import { createApiClient } from './client';
import { registerQueuedMutations, resumeQueuedMutations } from './offline-queue';

/** As version 1.0.0 stores it. Every later version must replay its queue, so do not update it. */
const STORED_CLIENT = {
  appVersion: '1.0.0',
  buster: 'user-1',
  timestamp: 1,
  clientState: {
    queries: [
      {
        queryKey: ['user'],
        queryHash: '["user"]',
        state: { status: 'success', data: { displayName: 'Robin' }, dataUpdatedAt: 1 },
      },
    ],
    mutations: [
      {
        mutationKey: ['team-message'],
        state: {
          status: 'pending',
          isPaused: true,
          variables: {
            id: 'message-1',
            kind: 'kudos',
            teamId: 'team-0',
            toUserId: 'coder-2',
            toDisplayName: 'Sam',
          },
        },
      },
    ],
  },
};

async function restoreClient(appVersion) {
  const storage = new InMemoryStorage();
  await storage.setItem('query-cache', JSON.stringify(STORED_CLIENT));
  const server = new InMemoryServer('full');
  const api = createApiClient(
    { apiUrl: 'https://mossbit.example', fetch: server.fetch },
    () => 'token',
  );
  const queryClient = new QueryClient();
  registerQueuedMutations(queryClient, api);
  const persister = createCachePersister(storage, { appVersion, shouldDiscardResponses: false });
  await persistQueryClientRestore({ queryClient, persister, buster: 'user-1', maxAge: Infinity });
  return { queryClient, server };
}

it('restores the responses that the same version stored', async () => {
  const { queryClient } = await restoreClient('1.0.0');

  expect(queryClient.getQueryData(['user'])).toEqual({ displayName: 'Robin' });
});

it('discards the responses that another version stored', async () => {
  const { queryClient } = await restoreClient('1.1.0');

  expect(queryClient.getQueryData(['user'])).toBeUndefined();
});

it('replays the kudos that another version queued', async () => {
  const { queryClient, server } = await restoreClient('1.1.0');

  resumeQueuedMutations(queryClient);
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.getRequestBodies('POST /teams/{id}/kudos')).toEqual([
    { id: 'message-1', toUserId: 'coder-2' },
  ]);
});

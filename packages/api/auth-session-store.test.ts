import { InMemoryStorage } from '@/dev/fakes/in-memory-storage';

import { AuthSessionStore, readAuthSession } from './auth-session-store';

async function createSignedInStore() {
  const fetch = jest.fn(async () => Response.json({ token: 'refreshed-token' }));
  const storage = new InMemoryStorage();
  const store = new AuthSessionStore({ apiUrl: 'https://mossbit.example', fetch }, storage);
  await store.saveSession({ token: 'first-token', userId: 'first-user' });
  return { store, storage, fetch };
}

it('stores the refreshed token', async () => {
  const { store, storage } = await createSignedInStore();

  await store.refreshToken();

  expect(await readAuthSession(storage)).toEqual({
    token: 'refreshed-token',
    userId: 'first-user',
  });
});

it('stays signed out when a refresh finishes after the sign-out', async () => {
  const { store, storage } = await createSignedInStore();

  await Promise.all([store.refreshToken(), store.clearSession()]);

  expect(await readAuthSession(storage)).toBeNull();
});

it('revokes the signed-out token, not the token of the next account', async () => {
  const { store, fetch } = await createSignedInStore();
  await store.signOut();
  await store.saveSession({ token: 'second-token', userId: 'second-user' });

  await store.sendPendingRevocations();

  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer first-token');
});

it('repeats a revocation until the server has received it', async () => {
  const { store, fetch } = await createSignedInStore();
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  await store.signOut();

  await store.sendPendingRevocations();
  await store.sendPendingRevocations();
  await store.sendPendingRevocations();

  expect(fetch).toHaveBeenCalledTimes(2);
});

import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { FakeRealtimeService } from '@/dev/fakes/fake-realtime-service';

import { applyServerEvents } from './server-events';

const CACHED_KEYS = ['activity', 'garden', 'items', 'sessions', 'teams', 'user'];

function listInvalidatedKeys(eventName, payload) {
  const queryClient = new QueryClient();
  CACHED_KEYS.forEach((key) => queryClient.setQueryData([key], {}));
  const realtime = new FakeRealtimeService();
  realtime.connect();
  applyServerEvents(realtime, queryClient);

  realtime.emitServerEvent(eventName, payload);

  return CACHED_KEYS.filter((key) => queryClient.getQueryState([key]).isInvalidated);
}

it.each([
  ['connect', undefined, CACHED_KEYS],
  ['session:update', {}, ['sessions']],
  ['session:waiting', {}, ['sessions']],
  ['garden:actions', {}, ['garden']],
  ['resource:change', { resources: ['activity'] }, ['activity', 'garden', 'teams']],
  ['resource:change', { resources: ['subscription'] }, ['activity', 'items', 'teams', 'user']],
  ['resource:change', { resources: ['unknown_resource'] }, []],
])('invalidates what %s %j outdates', (eventName, payload, expected) => {
  expect(listInvalidatedKeys(eventName, payload)).toEqual(expected);
});

describe.each([
  ['first request', undefined],
  ['refetch', 'cached'],
])('a change during the %s of a query', (_name, initialData) => {
  it.each(['connect', 'session:update', 'session:waiting'])(
    'is fetched after %s',
    async (eventName) => {
      const queryClient = new QueryClient();
      const realtime = new FakeRealtimeService();
      realtime.connect();
      applyServerEvents(realtime, queryClient);
      let serverValue = 'outdated';
      const queryFn = () => new Promise((resolve) => setTimeout(resolve, 100, serverValue));
      new QueryObserver(queryClient, { queryKey: ['sessions'], queryFn, initialData }).subscribe(
        jest.fn(),
      );

      serverValue = 'changed';
      realtime.emitServerEvent(eventName, {});
      await jest.runAllTimersAsync();

      expect(queryClient.getQueryData(['sessions'])).toBe('changed');
    },
  );
});

it('fetches a new wait while an earlier request is stalled', async () => {
  const queryClient = new QueryClient();
  const realtime = new FakeRealtimeService();
  realtime.connect();
  applyServerEvents(realtime, queryClient);
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(jest.fn()))
    .mockResolvedValue('waiting');
  new QueryObserver(queryClient, { queryKey: ['sessions'], queryFn }).subscribe(jest.fn());

  realtime.emitServerEvent('session:waiting', {});
  await jest.advanceTimersByTimeAsync(0);

  expect(queryClient.getQueryData(['sessions'])).toBe('waiting');
});

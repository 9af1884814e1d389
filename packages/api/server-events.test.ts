import { QueryClient } from '@tanstack/react-query';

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

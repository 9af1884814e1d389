import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestContext, renderApp, renderScreen } from '@/dev/testing/render-app';

function rejectConnection() {
  return Promise.reject(new TypeError('Network request failed'));
}

it('returns to sign-in when the server has revoked the session', async () => {
  const { server } = renderApp(createTestContext({ scenario: 'empty' }));
  await screen.findByLabelText('Forest');
  server.failRoute('GET /me', 401, 'unauthorized');

  act(() => server.realtime.emitServerEvent('disconnect'));

  expect(await screen.findByLabelText('Email')).toBeVisible();
});

it('deletes the data export from the phone when the sign-in ends', async () => {
  const { server, services } = renderApp(createTestContext({ scenario: 'empty' }));
  await screen.findByLabelText('Forest');
  await services.sharing.shareJsonFile('mossbit-export.json', '{}');
  server.failRoute('GET /me', 401, 'unauthorized');

  act(() => server.realtime.emitServerEvent('disconnect'));

  await screen.findByLabelText('Email');
  expect([...services.sharing.storedFileNames]).toEqual([]);
});

it("reports the phone's time zone when it differs from the account's", async () => {
  const { server } = renderScreen(
    'Settings',
    createTestContext({ user: { timeZone: 'Asia/Seoul' } }),
  );

  await waitFor(() => expect(server.getRequestBodies('PATCH /me')).toEqual([{ timeZone: 'UTC' }]));
});

it('shows a banner while the server is unreachable', async () => {
  const { server } = renderScreen('Settings');
  await screen.findByText('MacBook Pro');
  server.handlers['GET /me'] = rejectConnection;

  act(() => server.realtime.emitServerEvent('disconnect'));

  expect(await screen.findByText('Can’t reach Mossbit. Updates are paused.')).toBeVisible();
});

it('keeps cached data across a restart after its refetch failed', async () => {
  const context = renderScreen('Settings');
  await screen.findByText('MacBook Pro');
  context.server.handlers['GET /devices'] = rejectConnection;
  act(() => context.server.realtime.emitServerEvent('connect'));
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await screen.unmountAsync();

  renderScreen('Settings', context);

  expect(await screen.findByText('MacBook Pro')).toBeVisible();
});

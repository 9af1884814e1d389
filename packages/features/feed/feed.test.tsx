import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

async function renderFeed() {
  const context = renderScreen('LiveFeed');
  await screen.findByText('Sam');
  return context;
}

it("shows a coder's name, tool, country and minutes from a feed:update event", async () => {
  const { server } = await renderFeed();
  const entry = {
    userId: 'user-7',
    displayName: 'Ada',
    slime: { color: 1, sproutLevel: 1 },
    tool: 'codex',
    countryCode: 'PT',
    minutes: 65,
  };

  await act(async () =>
    server.realtime.emitServerEvent('feed:update', { entries: [entry], totalCount: 1 }),
  );

  expect(await screen.findByText('Ada')).toBeVisible();
  expect(screen.getByText('Codex · Portugal')).toBeVisible();
  expect(screen.getByText('1h 5m')).toBeVisible();
});

it('shows only the tool of a coder who shares no country', async () => {
  await renderFeed();

  expect(screen.getByText('Gemini CLI')).toBeVisible();
});

it('neither fetches nor subscribes before the screen opens', async () => {
  const { server } = renderScreen('Teams');

  await screen.findByText('Night Owls');

  expect(server.getRequestBodies('GET /feed')).toEqual([]);
  expect(server.realtime.sentEvents).toEqual([]);
});

it('unsubscribes when the screen closes', async () => {
  const { server } = renderScreen('Teams');
  await pressButton(/Live Feed/);

  await pressButton('Back');

  expect(server.realtime.sentEvents).toEqual(['feed:subscribe', 'feed:unsubscribe']);
});

it('subscribes again after a reconnection', async () => {
  const { server, services } = await renderFeed();

  await act(async () => services.connectivity.setOnline(false));
  await act(async () => services.connectivity.setOnline(true));

  expect(server.realtime.sentEvents).toEqual(['feed:subscribe', 'feed:subscribe']);
});

it('does not present a cached feed as live while offline', async () => {
  const { services } = await renderFeed();

  await act(async () => services.connectivity.setOnline(false));

  expect(screen.getByText('coding when you last looked')).toBeVisible();
});

it('offers the opt-in even when nobody is coding', async () => {
  const { server } = renderScreen('LiveFeed', createTestContext({ scenario: 'empty' }));
  await screen.findByText('All quiet right now');

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Show me in the Live Feed' }));

  expect(server.state.user.feedVisible).toBe(true);
});

it('removes a blocked coder', async () => {
  await renderFeed();

  await pressButton(/^Sam/);
  await pressButton('Block');
  await pressButton('Block');

  expect(await screen.findByText('Blocked Sam')).toBeVisible();
  expect(screen.queryByText('Sam')).toBeNull();
});

it('reports a coder with the selected reason', async () => {
  const { server } = await renderFeed();

  await pressButton(/^Sam/);
  await pressButton('Report');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Spam' }));
  await pressButton('Send report');

  expect(await screen.findByText('Thanks. We’ll look into it.')).toBeVisible();
  expect(server.getRequestBodies('POST /reports')).toEqual([{ userId: 'coder-2', reason: 'spam' }]);
});

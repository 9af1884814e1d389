import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

const ADA = {
  userId: 'ada',
  displayName: 'Ada',
  slime: { color: 1, sproutLevel: 1 },
  tool: 'codex',
  minutes: 65,
};
const BO = { ...ADA, userId: 'bo', displayName: 'Bo', tool: 'cursor', minutes: 7 };

afterEach(() => jest.mocked(useReducedMotion).mockReturnValue(true));

async function emitFeed(server, entries) {
  await act(async () => {
    const feed = JSON.parse(JSON.stringify({ entries, totalCount: entries.length }));
    server.realtime.emitServerEvent('feed:update', feed);
    await jest.advanceTimersByTimeAsync(0);
  });
}

async function renderFeed() {
  const context = renderScreen('LiveFeed');
  await screen.findByText('Sam');
  return context;
}

it.each([
  ['PT', 'AdaCodexPortugal1h 5m'],
  [undefined, 'AdaCodex1h 5m'],
])('shows a feed:update entry whose countryCode is %s', async (countryCode, expectedText) => {
  const { server } = await renderFeed();

  await emitFeed(server, [{ ...ADA, countryCode }]);

  expect(await screen.findByRole('button', { name: /^Ada/ })).toHaveTextContent(expectedText);
});

it('does not render an unchanged card again on feed:update', async () => {
  const { server } = await renderFeed();
  await emitFeed(server, [ADA, BO]);
  const previousProps = screen.getByTestId('agent/codex-work', { hidden: true }).props;

  await emitFeed(server, [ADA, { ...BO, minutes: 8 }]);

  expect(screen.getByText('8m')).toBeVisible();
  expect(screen.getByTestId('agent/codex-work', { hidden: true }).props).toBe(previousProps);
});

it('keeps the cards mounted when the ranking changes', async () => {
  const { server } = await renderFeed();
  await emitFeed(server, [ADA, BO]);
  const firstCard = screen.getByRole('button', { name: /^Ada/ });

  await emitFeed(server, [BO, ADA]);

  expect(firstCard).toHaveTextContent(/^Bo/);
});

it('animates only the visible slimes', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
  const { server } = await renderFeed();
  await emitFeed(server, [ADA, BO]);

  await fireEventAsync(screen.getByText('Bo'), 'viewableItemsChanged', {
    viewableItems: [{ index: 1 }],
  });
  await act(() => jest.advanceTimersByTimeAsync(750));

  const scales = screen
    .getAllByTestId('animated-slime')
    .map((slime) => getAnimatedStyle(slime).transform.at(-1).scaleY);
  expect(scales).toEqual([1, expect.closeTo(0.95)]);
});

it('does not subscribe before the screen opens', async () => {
  const { server } = renderScreen('Teams');

  await screen.findByText('Night Owls');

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

  expect(screen.getByText('coding at the last update')).toBeVisible();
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

it('sends no report until a reason is selected', async () => {
  await renderFeed();

  await pressButton(/^Sam/);
  await pressButton('Report');

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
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

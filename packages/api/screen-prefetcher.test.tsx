import { act, screen } from '@testing-library/react-native';

import { createTestContext, renderScreen } from '@/dev/testing/render-app';

beforeEach(() => jest.setSystemTime(new Date('2027-04-28T15:00:00')));

/** Opens the app for five seconds on a screen that has no data of its own. */
async function launchAndQuit(context = createTestContext()) {
  renderScreen('Privacy', context);
  await screen.findByText('Your data');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await screen.unmountAsync();
  return context;
}

it.each([
  ['Forest', 'Species', undefined],
  ['Activity', '3h 26m', undefined],
  ['DayDetail', 'AI tools', { date: '2027-04-20' }],
  ['DayDetail', 'A day of rest', { date: '2027-04-16' }],
  ['WeeklyRecap', 'Share card', undefined],
  ['Teams', 'Night Owls', undefined],
  ['TeamDetail', 'Noor', { teamId: 'team-0' }],
  ['TeamReport', 'Each member’s share', { teamId: 'team-0' }],
  ['Inbox', '민서 sent you kudos', undefined],
  ['LiveFeed', 'coding at the last update', undefined],
  ['Settings', 'MacBook Pro', undefined],
  ['BlockedUsers', 'Unblock', undefined],
])('opens an unvisited %s with "%s" after an offline start', async (name, expectedText, params) => {
  const context = await launchAndQuit();
  context.services.connectivity.setOnline(false);

  renderScreen(name, context, params);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it.each(['GET /days/{date}', 'GET /teams/{id}'] as const)(
  'does not repeat %s at the next start',
  async (route) => {
    const context = await launchAndQuit();
    const requestCount = context.server.getRequestBodies(route).length;

    await launchAndQuit(context);

    expect(context.server.getRequestBodies(route)).toHaveLength(requestCount);
  },
);

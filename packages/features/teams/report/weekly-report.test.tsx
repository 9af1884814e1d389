import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

const TEAM = { teamId: 'team-0' };

beforeEach(() => jest.setSystemTime(new Date(2027, 3, 28, 12)));

function renderReport(overrides) {
  const context = createTestContext();
  const { handlers } = context.server;
  const getReport = handlers['GET /teams/{id}/report'];
  handlers['GET /teams/{id}/report'] = (request) => ({ ...getReport(request), ...overrides });
  renderScreen('TeamReport', context, TEAM);
}

it.each([
  [30, 120, '25% of the team · 1 commit'],
  [0, 0, '0% of the team · 1 commit'],
])("shows a member's share for %i of %i minutes", async (minutes, teamMinutes, expectedText) => {
  const totals = { minutes, commits: 1, testsPassed: 0 };
  const member = { userId: 'ada', displayName: 'Ada', slime: { color: 1, sproutLevel: 1 }, totals };

  renderReport({ members: [member], totals: { ...totals, minutes: teamMinutes } });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('shows no comparison with a week that had no coding', async () => {
  renderReport({ previousTotals: { minutes: 0, commits: 0, testsPassed: 0 } });

  await screen.findByText('Apr 26 – May 2');

  expect(screen.queryAllByText(/week before/i)).toEqual([]);
});

it('steps back to an earlier week', async () => {
  renderScreen('TeamReport', undefined, TEAM);
  await screen.findByText('Apr 26 – May 2');

  await pressButton('Previous week');

  expect(await screen.findByText('Apr 19 – Apr 25')).toBeVisible();
});

it('does not call a report cached in an earlier week "This week"', async () => {
  const { services } = renderScreen('TeamReport', undefined, TEAM);
  await screen.findByText('Apr 26 – May 2');
  await act(async () => services.connectivity.setOnline(false));

  jest.setSystemTime(new Date(2027, 4, 3, 12));
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.getByRole('heading', { name: 'Apr 26 – May 2' })).toBeVisible();
});

it('stops at the last free week and offers Pro', async () => {
  renderReport({ isEarlierWeekLocked: true });

  expect(await screen.findByText('See earlier weeks with Pro')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

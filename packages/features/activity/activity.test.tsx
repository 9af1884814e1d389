import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createActivity } from '@/dev/in-memory-server/activity-fixtures';
import { createDailyStat } from '@/dev/in-memory-server/daily-stat-fixtures';
import { findButton, pressButton, selectOption } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

beforeEach(() => jest.setSystemTime(new Date('2027-04-28T23:59:00')));

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function renderActivity(overrides = {}) {
  const context = createTestContext();
  const { handlers, state } = context.server;
  handlers['GET /activity'] = () => ({ ...createActivity(state), ...overrides });
  return renderScreen('Activity', context);
}

/** Loads Activity, lets the cache be written, quits the app and turns on airplane mode. */
async function createOfflineContext() {
  const context = renderActivity();
  await screen.findByText('3h 26m');
  await advanceTime(1000);
  await screen.unmountAsync();
  context.services.connectivity.setOnline(false);
  return context;
}

describe('today', () => {
  it('keeps the streak while today has no minutes', async () => {
    renderActivity({
      today: createDailyStat('2027-04-28', null),
      streak: 2,
      isStreakGoalMet: false,
    });

    expect(await screen.findByText('2-day streak')).toBeVisible();
  });

  it('shows the progress toward the streak goal', async () => {
    renderActivity({ today: createDailyStat('2027-04-28', [12, 'S']), isStreakGoalMet: false });

    expect(await screen.findByText('12 of 15 minutes to extend your streak')).toBeVisible();
  });

  it('shows the install card to a user with no computer', async () => {
    renderScreen('Activity', createTestContext({ scenario: 'empty' }));

    expect(await screen.findByText('Link your computer')).toBeVisible();
  });

  it('loads again after a failure', async () => {
    const { server } = renderActivity();
    server.failRoute('GET /activity');
    await screen.findByText('This didn’t load');
    server.restoreRoute('GET /activity');

    await pressButton('Try again');

    expect(await screen.findByText('3h 26m')).toBeVisible();
  });
});

describe('hourly chart', () => {
  function renderChart() {
    renderActivity({ today: createDailyStat('2027-04-28', [40, 'S']) });
    return screen.findByLabelText(/^Coding time by hour/);
  }

  it('lists the active hours to screen readers', async () => {
    expect(await renderChart()).toHaveAccessibleName(
      'Coding time by hour: 33m at 10:00, 7m at 11:00',
    );
  });

  it('opens on the busiest hour', async () => {
    expect(await renderChart()).toHaveTextContent(/^10:00–11:00 · busiest hour33m/);
  });

  it.each([
    [115, /^11:00–12:007m/],
    [300, /^23:00–24:000m/],
  ])('reads out the hour at x = %i of 240', async (locationX, expected) => {
    const chart = await renderChart();
    await fireEventAsync(chart, 'layout', { nativeEvent: { layout: { width: 240 } } });

    await fireEventAsync(chart, 'responderMove', { nativeEvent: { locationX } });

    expect(chart).toHaveTextContent(expected);
  });
});

describe('last 7 days', () => {
  /** Gives every day of the last 7 `minutes`, and every earlier day `earlierMinutes`. */
  function renderWeek(minutes, earlierMinutes) {
    const { calendar, last7Days } = createActivity(createTestContext().server.state);
    renderActivity({
      last7Days: { ...last7Days, minutes: 7 * minutes },
      calendar: calendar.map(({ date }) => ({
        date,
        minutes: date > '2027-04-21' ? minutes : earlierMinutes,
      })),
    });
    return screen.findByLabelText('Last 7 days');
  }

  it('shows the total and the daily average', async () => {
    expect(await renderWeek(30, 40)).toHaveTextContent(/^3h 30m30m a day/);
  });

  it.each([
    [20, '+1h 10m'],
    [30, '±0m'],
    [40, '−1h 10m'],
  ])('compares 30 minutes a day with %i before', async (earlierMinutes, expected) => {
    await renderWeek(30, earlierMinutes);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('shows no change in the first week of coding', async () => {
    await renderWeek(30, 0);

    expect(screen.queryByText('vs. week before')).toBeNull();
  });
});

describe('summary', () => {
  function renderToday(fields) {
    renderActivity({ today: { ...createDailyStat('2027-04-28', [50, 'S']), ...fields } });
  }

  it('shows the totals of the selected period', async () => {
    renderActivity({
      last30Days: { ...createDailyStat('2027-04-28', null), byTool: { gemini_cli: 75 } },
    });

    await selectOption('30 days');

    expect(screen.getByLabelText('AI tools')).toHaveTextContent(/Gemini CLI1h 15m$/);
  });

  it('shows a long count in a row, after its label', async () => {
    renderToday({ commits: 1920, files: 14_580, edits: 0 });

    await screen.findByText('14,580');

    expect(screen.root).toHaveTextContent(/files14,580/);
  });

  it('lists 20 more of 50 projects on request', async () => {
    const entries = Array.from({ length: 50 }, (_, index) => [`project-${index}`, 1]);
    renderToday({ byProject: Object.fromEntries(entries) });

    await pressButton('Show 20 more');

    expect(screen.getAllByText(/^project-/)).toHaveLength(25);
  });

  it('never rounds an edited language down to 0%', async () => {
    renderToday({ byLanguage: { Go: 999, Zig: 1 } });

    expect(await screen.findByLabelText('Languages')).toHaveTextContent(/Zig1 edit<1%$/);
  });
});

describe('calendar', () => {
  it('opens the details of a tapped day', async () => {
    renderActivity();

    await pressButton(/^Monday, April 5,/);

    expect(await screen.findByRole('heading', { name: 'Monday, April 5' })).toBeVisible();
  });

  it('opens the paywall from a locked day', async () => {
    renderActivity();
    await pressButton('Earlier weeks');

    await pressButton('Monday, March 1, locked, part of Pro');

    expect(await screen.findByRole('heading', { name: 'Mossbit Pro' })).toBeVisible();
  });

  it('offers no earlier weeks when they have no activity', async () => {
    renderScreen('Activity', createTestContext({ scenario: 'empty' }));

    expect(await screen.findByLabelText('Earlier weeks')).toBeDisabled();
  });
});

describe('day details', () => {
  it('names the year of a day in an earlier year', async () => {
    renderScreen('DayDetail', createTestContext(), { date: '2026-12-30' });

    expect(await screen.findByText('December 30, 2026')).toBeVisible();
  });

  it('offers Pro in place of a locked day', async () => {
    renderScreen('DayDetail', createTestContext(), { date: '2027-03-01' });

    expect(await findButton('Unlock with Pro')).toBeVisible();
  });
});

describe('offline', () => {
  it('shows cached stats under the banner after a cold start', async () => {
    renderScreen('Activity', await createOfflineContext());

    expect(await screen.findByText('3h 26m')).toBeVisible();
    expect(screen.getByText(/^You’re offline/)).toBeVisible();
  });

  it('opens the details of today from the cached overview', async () => {
    renderScreen('DayDetail', await createOfflineContext(), { date: '2027-04-28' });

    expect(await screen.findByText('3h 26m')).toBeVisible();
  });

  it('labels figures cached on an earlier day with their date', async () => {
    const context = await createOfflineContext();
    jest.setSystemTime(new Date('2027-04-29T08:00:00'));

    renderScreen('Activity', context);

    expect(await screen.findByText('Wednesday, April 28')).toBeVisible();
    expect(screen.queryByText('Today')).toBeNull();
  });
});

describe('midnight', () => {
  it('adds the new day while the app is open', async () => {
    renderActivity();
    await screen.findByText('Mar 29 – Apr 28');

    await advanceTime(65_000);

    expect(await screen.findByText('Mar 29 – Apr 29')).toBeVisible();
  });

  it.each([
    ['Garden', 'GET /garden'],
    ['Teams', 'GET /teams'],
  ] as const)('fetches the open %s tab again', async (tabName, route) => {
    const { server } = renderScreen(tabName);
    await screen.findByText('Claude Code is waiting');
    await advanceTime(50_000);
    const requestCount = server.getRequestBodies(route).length;

    await advanceTime(15_000);

    await waitFor(() => expect(server.getRequestBodies(route)).toHaveLength(requestCount + 1));
  });

  it("follows the server's date while the phone's clock is behind", async () => {
    renderActivity({ today: createDailyStat('2027-04-29', null) });

    expect(await screen.findByText('Thursday, April 29')).toBeVisible();
    expect(screen.queryByText('Wednesday, April 28')).toBeNull();
  });

  it("fetches again until the server's date changes too", async () => {
    const { server } = renderActivity(createActivity(createTestContext().server.state));
    await screen.findByText('Mar 29 – Apr 28');
    await advanceTime(65_000);
    await advanceTime(1000);
    server.handlers['GET /activity'] = () => createActivity(server.state);

    await advanceTime(60_000);

    expect(await screen.findByText('Mar 29 – Apr 29')).toBeVisible();
  });
});

import { screen } from '@testing-library/react-native';

import { createWeeklyRecap } from '@/dev/in-memory-server/activity-fixtures';
import { pressButton, selectOption } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';
import { getShareCard } from '@/dev/testing/share-card';

beforeEach(() => jest.setSystemTime(new Date('2027-04-28T15:00:00')));

it("shares this week's card in one tap", async () => {
  const { services } = renderScreen('WeeklyRecap');

  await pressButton('Share card');

  expect(services.sharing.sharedContents).toMatchObject([{ kind: 'image' }]);
  expect(getShareCard()).toHaveTextContent(/Apr 26 – May 2/);
});

it('switches the card to last week', async () => {
  renderScreen('WeeklyRecap');
  await screen.findByText('Share card');

  await selectOption('Last week');

  expect(getShareCard()).toHaveTextContent(/Apr 19 – Apr 25/);
});

it('opens on last week while this week has no coding', async () => {
  const context = createTestContext();
  const { handlers, state } = context.server;
  handlers['GET /recaps'] = () => ({
    thisWeek: { ...createWeeklyRecap(state, '2027-04-28'), minutes: 0 },
    lastWeek: createWeeklyRecap(state, '2027-04-25'),
  });

  renderScreen('WeeklyRecap', context);

  expect(await screen.findByRole('radio', { name: 'Last week', checked: true })).toBeVisible();
});

it.each([
  [60, 1],
  [0, 0],
])('after a week of %i minutes, shows %i comparisons', async (previousMinutes, expectedCount) => {
  const context = createTestContext();
  const { handlers, state } = context.server;
  handlers['GET /recaps'] = () => ({
    thisWeek: { ...createWeeklyRecap(state, '2027-04-28'), previousMinutes },
    lastWeek: createWeeklyRecap(state, '2027-04-25'),
  });

  renderScreen('WeeklyRecap', context);
  await screen.findByText('Best day');

  expect(screen.queryAllByText('Versus the week before')).toHaveLength(expectedCount);
});

it('offers no card for a week without coding', async () => {
  renderScreen('WeeklyRecap', createTestContext({ scenario: 'empty' }));

  expect(await screen.findByText('A quiet week')).toBeVisible();
  expect(screen.queryByText('Share card')).toBeNull();
});

it('names the recaps of an earlier week by their dates', async () => {
  const context = createTestContext();
  const { handlers, state } = context.server;
  handlers['GET /recaps'] = () => ({
    thisWeek: createWeeklyRecap(state, '2027-04-25'),
    lastWeek: createWeeklyRecap(state, '2027-04-18'),
  });

  renderScreen('WeeklyRecap', context);

  expect(await screen.findByRole('radio', { name: 'Apr 19 – Apr 25' })).toBeChecked();
});

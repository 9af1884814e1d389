import { screen, within } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';

import { createForest } from '@/dev/in-memory-server/activity-fixtures';
import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';
import { getShareCard } from '@/dev/testing/share-card';

const LARGE_OAK = {
  date: '2027-04-14',
  minutes: 200,
  size: 'L',
  species: 'oak',
  season: 'spring',
} as const;

beforeEach(() => jest.setSystemTime(new Date('2027-04-28T15:00:00')));

async function renderForest(overrides = {}, user = {}) {
  const context = createTestContext({ user });
  const { handlers, state } = context.server;
  handlers['GET /forest/{month}'] = ({ params }) => ({
    ...createForest(state, params.month),
    ...overrides,
  });
  renderScreen('Forest', context);
  await screen.findByLabelText('Forest for April 2027');
  return context;
}

it('shows a large tree on a day with 200 minutes', async () => {
  await renderForest({ trees: [LARGE_OAK] });

  const day = screen.getByLabelText('Wednesday, April 14, 3h 20m, Large oak');

  expect(
    within(day).getByTestId('tree/spring-oak-L', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('shows a tree dated after today, as after a flight west', async () => {
  await renderForest({ trees: [{ ...LARGE_OAK, date: '2027-04-29' }] });

  expect(screen.getByLabelText('Thursday, April 29, 3h 20m, Large oak')).toBeVisible();
});

it('shows a silhouette on a locked day', async () => {
  await renderForest({ trees: [], lockedDates: ['2027-04-01'] });

  const day = screen.getByLabelText(/^Thursday, April 1,/);

  expect(within(day).getByTestId(/^tree\//, { includeHiddenElements: true })).toHaveStyle({
    opacity: 0.35,
  });
});

it('opens the stats of a tapped tree', async () => {
  await renderForest();

  await pressButton(/^Wednesday, April 28,/);

  expect(await screen.findByText('+378 energy')).toBeVisible();
});

it('stops at the current month', async () => {
  await renderForest();

  expect(screen.getByLabelText('Next month')).toBeDisabled();
});

it('stops at the first month with activity', async () => {
  await renderForest({ hasEarlierMonth: false });

  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

it('leads from locked history to the paywall', async () => {
  await renderForest();
  await pressButton('Previous month');

  await pressButton(/^Unlock \d+ earlier days/);

  expect(await screen.findByRole('heading', { name: 'Mossbit Pro' })).toBeVisible();
});

describe('card', () => {
  it('is shared as an image of the current month in one tap', async () => {
    const { services } = await renderForest({ trees: [LARGE_OAK] });

    await pressButton('Share');

    expect(services.sharing.sharedContents).toMatchObject([{ kind: 'image' }]);
    expect(getShareCard()).toHaveTextContent(/^April 20271 tree/);
  });

  it('drops the minutes only from 10 hours on', async () => {
    await renderForest({ minutes: 659, bestDayMinutes: 119 });

    expect(getShareCard()).toHaveTextContent(/10hcoded.*1h 59mbest day/);
  });

  it('is not offered for a month whose trees are all locked', async () => {
    await renderForest({ trees: [], lockedDates: ['2027-04-01'] });

    expect(screen.getByLabelText('Share')).toBeDisabled();
  });

  it('has a watermark', async () => {
    await renderForest();

    expect(getShareCard()).toHaveTextContent(/Mossbit/);
  });

  it('has no watermark with Pro', async () => {
    await renderForest({}, { isPro: true });

    expect(getShareCard()).not.toHaveTextContent(/Mossbit/);
  });

  it('reports a failed capture', async () => {
    await renderForest();
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('no space left on device'));

    await pressButton('Share');

    expect(await screen.findByText('Couldn’t share the card. Try again.')).toBeVisible();
  });
});

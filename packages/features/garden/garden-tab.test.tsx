import { act, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';

import { findButton, pressButton, selectOption } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

beforeEach(() => setWindowSize(390, 844));

describe('states', () => {
  it('shows a skeleton while the garden loads', async () => {
    renderScreen('Garden', createTestContext({ scenario: 'loading' }));

    await findButton('Wardrobe');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('offers a retry when the garden fails to load', async () => {
    renderScreen('Garden', createTestContext({ scenario: 'error' }));

    expect(await findButton('Try again')).toBeVisible();
  });

  it('keeps the garden under a banner when offline', async () => {
    const { services } = renderScreen('Garden');
    await findButton('Your slime');

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByText(/^You’re offline/)).toBeVisible();
    expect(await findButton('Tulip, Fully grown, plot 1')).toBeVisible();
  });

  it('shows the install card to a user without a computer', async () => {
    renderScreen('Garden', createTestContext({ scenario: 'empty' }));

    expect(await screen.findByText('Link your computer')).toBeVisible();
  });

  it('shows the streak, the season and the weather', async () => {
    jest.setSystemTime(new Date(2027, 3, 28, 12));
    renderScreen('Garden');

    expect(await screen.findByLabelText('12-day streak')).toBeVisible();
    expect(await screen.findByLabelText('Spring, Sunny')).toBeVisible();
  });
});

describe('energy', () => {
  it('lists the sources and their rates on a tap', async () => {
    renderScreen('Garden');

    await pressButton('378 energy today, 358 spent, 20 unspent');

    expect(screen.getByText('5 commits')).toBeVisible();
    expect(screen.getByText('20 energy per commit')).toBeVisible();
    expect(screen.getByText('1 energy per 10 edits, up to 30 a day')).toBeVisible();
  });

  it('dates the cached figure once its day has ended', async () => {
    jest.setSystemTime(new Date(2027, 3, 28, 23, 59));
    const { services } = renderScreen('Garden');
    await screen.findByLabelText('12-day streak');
    await act(async () => services.connectivity.setOnline(false));

    await act(() => jest.advanceTimersByTimeAsync(2 * 60_000));

    expect(screen.getByText('energy on Apr 28')).toBeVisible();
  });
});

describe('focus', () => {
  it('saves the selected focus', async () => {
    const { server } = renderScreen('Garden');

    await selectOption('Harvest');

    await screen.findByText('Harvesting seeds now comes first');
    expect(server.getRequestBodies('PATCH /garden')).toEqual([{ focus: 'harvest' }]);
  });

  it('saves the focus from a sheet in a compact layout', async () => {
    setWindowSize(320, 568);
    const { server } = renderScreen('Garden');
    await pressButton('Garden focus: Grow');

    await selectOption(/^Decor/);

    await screen.findByText('Building decor now comes first');
    expect(await findButton('Garden focus: Decor')).toBeVisible();
    expect(server.getRequestBodies('PATCH /garden')).toEqual([{ focus: 'decor' }]);
  });

  it('returns to the saved focus when saving fails', async () => {
    const { services } = renderScreen('Garden');
    await findButton('Your slime');
    await act(async () => services.connectivity.setOnline(false));

    await selectOption('Harvest');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByRole('radio', { name: 'Grow' })).toBeChecked();
  });
});

describe('details', () => {
  it('shows the stage and progress of a tapped plant', async () => {
    renderScreen('Garden');

    await pressButton('Watermelon, Young, plot 20');

    expect(screen.getByText('Young · stage 3 of 5')).toBeVisible();
    expect(screen.getByText('2 of 5 waterings to the next stage')).toBeVisible();
  });

  it('shows how far the sprout is from its next level', async () => {
    renderScreen('Garden');

    await pressButton('Your slime');

    expect(screen.getByText('22 more plants to the next level')).toBeVisible();
  });
});

describe('placing', () => {
  it('puts the item from the Decor screen on the tapped plot', async () => {
    renderScreen('Garden', createTestContext(), { placeItemId: 'decor_fountain' });

    await pressButton('Empty plot, plot 23');

    expect(await findButton('Fountain, plot 23')).toBeVisible();
    expect(await screen.findByText('energy today')).toBeVisible();
  });

  it('puts the chosen item on the empty plot that opened Decor', async () => {
    renderScreen('Garden');
    await pressButton('Empty plot, plot 23');
    await pressButton('Decorate');
    await pressButton(/^Fountain/);

    await pressButton('Place in garden');

    expect(await findButton('Fountain, plot 23')).toBeVisible();
  });

  it('does not tick, so that the gardeners leave the seeds alone', async () => {
    const { server } = renderScreen('Garden', createTestContext(), { placeItemId: 'seed_tulip' });

    await screen.findByText(/^Uses a seed \(you have 5\) and 5 energy/);

    expect(server.getRequestBodies('POST /garden/tick')).toEqual([]);
  });

  it('continues when the server refuses the plot', async () => {
    const context = createTestContext();
    context.server.failRoute('PUT /garden/plots/{plotId}/item', 409, 'no_seeds');
    renderScreen('Garden', context, { placeItemId: 'seed_tulip' });

    await pressButton('Empty plot, plot 23');

    expect(await screen.findByRole('alert', { name: /seed/ })).toBeVisible();
    expect(screen.getByText('Tap a plot to plant it')).toBeVisible();
  });

  it('ends on Cancel', async () => {
    renderScreen('Garden', createTestContext(), { placeItemId: 'decor_fountain' });

    await pressButton('Cancel');

    expect(await screen.findByText('energy today')).toBeVisible();
  });

  it('ends on the Android back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderScreen('Garden', createTestContext(), { placeItemId: 'decor_fountain' });
    await findButton('Cancel');
    const [, pressBackButton] = addListener.mock.lastCall;

    await act(async () => pressBackButton());

    expect(await screen.findByText('energy today')).toBeVisible();
  });

  it('moves decor to another plot', async () => {
    renderScreen('Garden');
    await pressButton('Bench, plot 6');
    await pressButton('Move');

    await pressButton('Empty plot, plot 23');

    expect(await findButton('Bench, plot 23')).toBeVisible();
    expect(await findButton('Empty plot, plot 6')).toBeVisible();
  });

  it('removes decor after a confirmation', async () => {
    renderScreen('Garden');
    await pressButton('Bench, plot 6');
    await pressButton('Remove');

    await pressButton('Remove from garden');

    expect(await findButton('Empty plot, plot 6')).toBeVisible();
  });
});

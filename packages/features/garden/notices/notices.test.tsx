import { act, screen, waitFor } from '@testing-library/react-native';

import { createGarden, createTickResult } from '@/dev/in-memory-server/garden-fixtures';
import { findButton, pressButton } from '@/dev/testing/actions';
import { advanceTime, createContextWithNewItems, renderGarden } from '@/dev/testing/garden';
import { renderScreen } from '@/dev/testing/render-app';

describe('the away summary', () => {
  function renderAbsence(elapsedSeconds: number) {
    const garden = createGarden(1);
    const actionCounts = { plant: 3, water: 1200, prune: 0, harvest: 0, build: 0 };
    const summary = { elapsedSeconds, energyEarned: 2420, energySpent: 2415, actionCounts };
    return renderGarden(garden, () => createTickResult(garden, [], summary));
  }

  it('tells what was earned during an absence and what it became', async () => {
    await renderAbsence(3600);

    expect(screen.getByText('2,420 energy earned, 2,415 spent')).toBeVisible();
    expect(screen.getByLabelText('1,200 watered')).toBeVisible();
    expect(screen.queryByText(/pruned/)).toBeNull();
  });

  it('is left out after a short absence', async () => {
    await renderAbsence(60);

    expect(screen.queryByText('While you were away')).toBeNull();
  });

  it('does not return with a tick that runs while the garden is in view', async () => {
    const server = await renderAbsence(3600);
    await pressButton('Close');

    await act(async () => server.realtime.emitServerEvent('garden:actions', { actions: [] }));
    await advanceTime();

    expect(screen.queryByText('While you were away')).toBeNull();
  });

  it('closes on Close', async () => {
    await renderAbsence(3600);

    await pressButton('Close');

    expect(screen.queryByText('While you were away')).toBeNull();
  });
});

it('celebrates a new sprout level', async () => {
  const garden = createGarden(5, { sproutLevel: 2 });

  await renderGarden(garden, () => createTickResult(garden, [], { previousSproutLevel: 1 }));

  expect(screen.getByText('Level 2, with 5 plants in your garden')).toBeVisible();
});

describe('the unlock announcement', () => {
  it('names several items at once', async () => {
    renderScreen('Garden', createContextWithNewItems(['hat_cap', 'decor_lantern']));

    expect(await findButton('2 new items unlocked! Cap, Lantern')).toBeVisible();
  });

  it('appears for an item that unlocks while the app is open', async () => {
    const newItemIds = [];
    const { server } = renderScreen('Garden', createContextWithNewItems(newItemIds));
    await findButton('Your slime');

    newItemIds.push('hat_cap');
    act(() => server.realtime.emitServerEvent('resource:change', { resources: ['items'] }));

    expect(await findButton('New item unlocked! Cap')).toBeVisible();
  });

  it('marks the items as seen when it is dismissed', async () => {
    const { server } = renderScreen('Garden', createContextWithNewItems(['decor_lantern']));

    await pressButton('Dismiss new items');

    expect(screen.queryByText('New item unlocked!')).toBeNull();
    await waitFor(() =>
      expect(server.getRequestBodies('POST /items/seen')).toEqual([{ itemIds: ['decor_lantern'] }]),
    );
  });

  it.each(['New item unlocked! Sunflower', 'Decor, new items'])(
    'opens the grid of the new item from "%s"',
    async (buttonName) => {
      renderScreen('Garden', createContextWithNewItems(['seed_sunflower']));

      await pressButton(buttonName);

      expect(await findButton(/^Sunflower, New/)).toBeVisible();
    },
  );
});

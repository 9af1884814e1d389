import { act, screen, waitFor, within } from '@testing-library/react-native';

import { HttpError } from '@/dev/in-memory-server/handler-types';
import { createItems } from '@/dev/in-memory-server/item-fixtures';
import { findButton, pressButton, selectOption } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

function createContextWithNewItems(newItemIds) {
  const context = createTestContext();
  const { handlers, state } = context.server;
  handlers['GET /items'] = () => ({ items: createItems(state, newItemIds) });
  return context;
}

describe('Wardrobe', () => {
  it('puts an owned hat on in place of the last one', async () => {
    const { server } = renderScreen('Wardrobe');

    await pressButton(/^Beanie/);

    expect(await findButton('Your slime, Green, Beanie, Trowel')).toBeOnTheScreen();
    await waitFor(() => expect(server.state.user.slime.hat).toBe('hat_beanie'));
  });

  it('takes a worn hat off', async () => {
    const { server } = renderScreen('Wardrobe');

    await pressButton('Straw hat, Wearing');

    await waitFor(() => expect(server.state.user.slime.hat).toBeUndefined());
  });

  it('shows a change before the server answers', async () => {
    const handlers = { 'PATCH /items/{itemId}': () => new Promise(() => {}) };
    renderScreen('Wardrobe', createTestContext({ handlers }));

    await pressButton(/^Beanie/);

    expect(await findButton('Beanie, Wearing')).toBeOnTheScreen();
  });

  it('restores the saved hat when the change fails', async () => {
    const handlers = {
      'PATCH /items/{itemId}': () => Promise.reject(new HttpError(500, 'internal_error')),
    };
    renderScreen('Wardrobe', createTestContext({ handlers }));

    await pressButton(/^Beanie/);

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(await findButton('Straw hat, Wearing')).toBeOnTheScreen();
  });

  it('tries a locked hat on without saving it', async () => {
    const { server } = renderScreen('Wardrobe');

    await pressButton('Wizard hat, Locked, 1,000 hours');

    expect(await findButton('Your slime, Green, Wizard hat, Trowel')).toBeOnTheScreen();
    expect(server.getRequestBodies('PATCH /items/{itemId}')).toEqual([]);
  });

  it('shows the rule and progress of a locked hat', async () => {
    renderScreen('Wardrobe');

    await pressButton(/^Wizard hat/);

    expect(screen.getByText('Code for 1,000 hours in total to unlock it.')).toBeOnTheScreen();
    expect(screen.getByText('138 / 1,000')).toBeOnTheScreen();
  });

  it('returns to the worn hat when it is tapped while another is tried on', async () => {
    renderScreen('Wardrobe');
    await pressButton(/^Wizard hat/);

    await pressButton('Straw hat, Wearing');

    expect(await findButton('Your slime, Green, Straw hat, Trowel')).toBeOnTheScreen();
  });

  it('offers Pro for a Pro hat', async () => {
    renderScreen('Wardrobe');

    await pressButton('Crown, Locked, Pro');

    expect(await findButton('Unlock with Pro')).toBeOnTheScreen();
  });

  it('lists Pro hats as owned for a subscriber', async () => {
    renderScreen('Wardrobe', createTestContext({ user: { isPro: true } }));

    const ownedSection = await screen.findByLabelText('Owned');

    expect(within(ownedSection).getByText('Crown')).toBeOnTheScreen();
  });

  it('saves a new color', async () => {
    const { server } = renderScreen('Wardrobe');
    await pressButton('Slime color');

    await selectOption('Pink');

    expect(await findButton('Your slime, Pink, Straw hat, Trowel')).toBeOnTheScreen();
    await waitFor(() => expect(server.state.user.slimeColor).toBe(5));
  });
});

describe('Decor', () => {
  it('counts the collected seeds', async () => {
    renderScreen('Decor', createTestContext({ scenario: 'empty' }));

    await selectOption('Seeds');

    expect(await screen.findByText('3 of 26 collected')).toBeOnTheScreen();
  });

  it('shows the rule of a locked item instead of placing it', async () => {
    renderScreen('Decor');

    await pressButton(/^Campfire/);

    expect(screen.getByText('Code 30 days in a row to unlock it.')).toBeOnTheScreen();
    expect(screen.queryByText('Place in garden')).not.toBeOnTheScreen();
  });

  it('keeps the rule on a locked item that stands in the garden', async () => {
    renderScreen('Decor', createTestContext(), { itemType: 'seed' });
    await screen.findByRole('button', { name: /^Tulip.*in garden/ });

    expect(screen.getByRole('button', { name: /^Dandelion/ })).toHaveTextContent(/65 harvests/);
  });
});

describe('Unlock announcement', () => {
  it('announces several items in one banner', async () => {
    renderScreen('Wardrobe', createContextWithNewItems(['hat_cap', 'decor_lantern']));

    expect(await findButton('2 new items unlocked! Cap, Lantern')).toBeOnTheScreen();
  });

  it('announces an item that unlocks while the app is open', async () => {
    const newItemIds = [];
    const { server } = renderScreen('Wardrobe', createContextWithNewItems(newItemIds));
    await findButton('Cap, First commit');

    newItemIds.push('hat_cap');
    act(() => server.realtime.emitServerEvent('resource:change', { resources: ['items'] }));

    expect(await findButton('New item unlocked! Cap')).toBeOnTheScreen();
  });

  it('marks the items as seen when it is dismissed', async () => {
    const { server } = renderScreen('Wardrobe', createContextWithNewItems(['decor_lantern']));

    await pressButton('Dismiss new items');

    expect(screen.queryByText('New item unlocked!')).not.toBeOnTheScreen();
    await waitFor(() =>
      expect(server.getRequestBodies('POST /items/seen')).toEqual([{ itemIds: ['decor_lantern'] }]),
    );
  });

  it('hides after 10 seconds and leaves the items new', async () => {
    const { server } = renderScreen('Wardrobe', createContextWithNewItems(['decor_lantern']));
    await screen.findByText('New item unlocked!');

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.queryByText('New item unlocked!')).not.toBeOnTheScreen();
    expect(server.getRequestBodies('POST /items/seen')).toEqual([]);
  });

  it('opens the grid that holds the new item', async () => {
    renderScreen('Wardrobe', createContextWithNewItems(['seed_sunflower']));

    await pressButton('New item unlocked! Sunflower');

    expect(await findButton(/^Sunflower, New/)).toBeOnTheScreen();
  });

  it('marks only the items of a grid as seen when the user leaves it', async () => {
    const { server } = renderScreen(
      'Wardrobe',
      createContextWithNewItems(['hat_cap', 'eyes_wink']),
    );
    await findButton('Cap, New, First commit');

    await selectOption('Outfits');

    await waitFor(() =>
      expect(server.getRequestBodies('POST /items/seen')).toEqual([{ itemIds: ['hat_cap'] }]),
    );
  });
});

import { screen, waitFor, within } from '@testing-library/react-native';

import { createGarden } from '@/dev/in-memory-server/garden-fixtures';
import { findButton, pressButton, selectOption } from '@/dev/testing/actions';
import { createContextWithNewItems } from '@/dev/testing/garden';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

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
    const { server } = renderScreen('Wardrobe');
    server.stallRoute('PATCH /items/{itemId}');

    await pressButton(/^Beanie/);

    expect(await findButton('Beanie, Wearing')).toBeOnTheScreen();
  });

  it('restores the saved hat when the change fails', async () => {
    const { server } = renderScreen('Wardrobe');
    server.failRoute('PATCH /items/{itemId}');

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

  it('takes a tried-on hat off when another grid opens', async () => {
    renderScreen('Wardrobe');
    await pressButton(/^Wizard hat/);

    await selectOption('Outfits');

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

  it('says why a seed cannot be planted when none is left', async () => {
    const handlers = { 'GET /garden': () => createGarden(1, { seedCount: 0 }) };
    renderScreen('Decor', createTestContext({ handlers }), { itemType: 'seed' });

    await pressButton(/^Tulip/);

    expect(await screen.findByText(/out of seeds/)).toBeOnTheScreen();
    expect(await findButton('Plant in garden')).toBeDisabled();
  });

  it('keeps the rule on a locked item that stands in the garden', async () => {
    renderScreen('Decor', createTestContext(), { itemType: 'seed' });
    await screen.findByRole('button', { name: /^Tulip.*in garden/ });

    expect(screen.getByRole('button', { name: /^Dandelion/ })).toHaveTextContent(/65 harvests/);
  });
});

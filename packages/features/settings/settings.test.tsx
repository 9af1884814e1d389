import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, selectOption } from '@/dev/testing/actions';
import { createTestContext, renderApp, renderScreen } from '@/dev/testing/render-app';

async function toggleSwitch(name) {
  await fireEventAsync.press(await screen.findByRole('switch', { name }));
}

describe('name', () => {
  it('shows the saved name', async () => {
    renderScreen('Settings');

    await pressButton('Edit name');
    await fillField('Your name', 'Robin Moss');
    await pressButton('Save');

    expect(await screen.findByText('Robin Moss')).toBeVisible();
  });

  it('keeps a refused name and shows the reason', async () => {
    renderScreen('Settings').server.failRoute('PATCH /me', 400, 'invalid_display_name');

    await pressButton('Edit name');
    await fillField('Your name', 'R');
    await pressButton('Save');

    expect(await screen.findByText('Use 2 to 24 characters.')).toBeVisible();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('R');
  });
});

describe('alert switches', () => {
  it.each([
    ['Agent needs you', { permission: false }],
    ['Your turn', { turnFinished: false }],
    ['Kudos', { kudos: false }],
    ['Nudges', { nudge: false }],
  ])('saves only "%s"', async (name, expectedAlerts) => {
    const { server } = renderScreen('Settings');

    await toggleSwitch(name);

    expect(server.getRequestBodies('PATCH /me')).toEqual([{ alerts: expectedAlerts }]);
  });

  it('changes before the server answers', async () => {
    renderScreen('Settings').server.stallRoute('PATCH /me');

    await toggleSwitch('Kudos');

    expect(await screen.findByRole('switch', { name: 'Kudos', checked: false })).toBeVisible();
  });

  it('reverts when the save fails', async () => {
    renderScreen('Settings').server.failRoute('PATCH /me');

    await toggleSwitch('Kudos');

    expect(await screen.findByText(/Something went wrong/)).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Kudos' })).toBeChecked();
  });
});

describe('language', () => {
  it('changes before the server answers', async () => {
    renderScreen('Settings').server.stallRoute('PATCH /me');

    await selectOption('한국어');

    expect(await screen.findByRole('heading', { name: '설정' })).toBeVisible();
  });

  it('reverts when the save fails', async () => {
    renderScreen('Settings').server.failRoute('PATCH /me');

    await selectOption('한국어');

    expect(await screen.findByText(/문제가 생겼어요/)).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

describe('country', () => {
  it('saves a country found by search', async () => {
    renderScreen('Settings');
    await pressButton(/Country/);

    await fillField('Search countries', 'korea');
    await selectOption('South Korea');

    expect(await screen.findByRole('button', { name: /South Korea/ })).toBeVisible();
  });

  it('stops sharing the country', async () => {
    const { server } = renderScreen('Settings', createTestContext({ user: { countryCode: 'JP' } }));
    await pressButton(/Japan/);

    await selectOption('Not shared');

    expect(server.getRequestBodies('PATCH /me')).toEqual([{ countryCode: null }]);
  });
});

it('unblocks a user', async () => {
  renderScreen('BlockedUsers');

  await pressButton('Unblock');

  expect(await screen.findByText('Nobody is blocked')).toBeVisible();
});

it('shares the export as a JSON file', async () => {
  const handlers = { 'GET /me/export': () => ({ dailyStats: [{ minutes: 20 }] }) };
  const { sharing } = renderScreen('Settings', createTestContext({ handlers })).services;

  await pressButton(/Export my data/);

  await waitFor(() => expect(sharing.sharedContents).toHaveLength(1));
  expect(JSON.parse(sharing.sharedContents[0].content)).toEqual({ dailyStats: [{ minutes: 20 }] });
});

describe('account deletion', () => {
  it('sends no request before the confirmation', async () => {
    const { server } = renderScreen('DeleteAccount');

    await pressButton('Delete my account');
    await pressButton('Cancel');

    expect(server.getRequestBodies('DELETE /me')).toEqual([]);
  });

  it('warns a Pro user that the store keeps billing', async () => {
    renderScreen('DeleteAccount', createTestContext({ user: { isPro: true } }));

    expect(await screen.findByText(/the store will keep billing you/)).toBeVisible();
  });

  it('does not warn about a subscription that is already canceled', async () => {
    const handlers = { 'GET /subscription': () => ({ isPro: true, willRenew: false }) };
    renderScreen('DeleteAccount', createTestContext({ user: { isPro: true }, handlers }));

    await screen.findByText('This deletes everything');

    await waitFor(() => expect(screen.queryByText('Cancel Pro first')).toBeNull());
  });

  it('returns to sign-in once the account is deleted', async () => {
    const { server } = renderApp();
    await pressButton('Settings');
    await pressButton('Delete account');

    await pressButton('Delete my account');
    await pressButton('Delete forever');

    expect(await screen.findByLabelText('Email')).toBeVisible();
    expect(server.getRequestBodies('DELETE /me')).toHaveLength(1);
  });
});

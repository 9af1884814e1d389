import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { InMemoryServer } from '@/dev/in-memory-server/in-memory-server';
import { SIGN_IN_CODE } from '@/dev/in-memory-server/user-handlers';
import { fillField, pressButton } from '@/dev/testing/actions';
import { createTestContext, renderApp } from '@/dev/testing/render-app';

describe('signing out offline with queued kudos', () => {
  async function signOutOffline() {
    const context = createTestContext();
    context.services.push.isRegistered = true;
    renderApp(context);
    await fireEventAsync.press(await screen.findByLabelText(/^Teams/));
    await pressButton(/Night Owls/);
    await screen.findByText('Noor');
    await waitFor(() => expect(context.services.widgets.summary).not.toBeNull());
    await act(async () => context.services.connectivity.setOnline(false));
    await pressButton('Send kudos to Sam');
    await pressButton('Back');
    await pressButton('Settings');
    await pressButton('Sign out');
    await screen.findByText(/waiting to send will be discarded/);
    await fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await screen.findByLabelText('Email');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    return context;
  }

  async function signInAsAnotherUser({ server, services }) {
    const otherServer = new InMemoryServer('empty', { id: 'user-2', displayName: 'Kim' });
    Object.assign(server.handlers, otherServer.handlers);
    await act(async () => services.connectivity.setOnline(true));
    await fillField('Email', 'kim@mossbit.test');
    await pressButton('Email me a code');
    await fillField('6-digit code', SIGN_IN_CODE);
    await fireEventAsync.press(await screen.findByLabelText(/^Teams/));
  }

  it("leaves none of the user's data in storage", async () => {
    const { services } = await signOutOffline();

    expect([...services.cacheStorage.values.values()].join()).not.toMatch(/Robin|Night Owls|Sam/);
  });

  it('stops alerts and clears the widgets', async () => {
    const { push, widgets } = (await signOutOffline()).services;

    expect(push.isRegistered).toBe(false);
    expect(widgets.summary).toBeNull();
  });

  it('revokes the sign-in on reconnection', async () => {
    const { server, services } = await signOutOffline();

    await act(async () => services.connectivity.setOnline(true));

    await waitFor(() => expect(server.getRequestBodies('POST /auth/sign-out')).toHaveLength(1));
  });

  it('gives the next user neither the cache nor the queue', async () => {
    const context = await signOutOffline();

    await signInAsAnotherUser(context);

    expect(screen.queryByText('Night Owls')).toBeNull();
    expect(await screen.findByText('Your slime wants company')).toBeVisible();
    expect(context.server.getRequestBodies('POST /teams/{id}/kudos')).toEqual([]);
  });
});

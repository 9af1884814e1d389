import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestContext, renderScreen } from '@/dev/testing/render-app';

import { refreshWidgets } from './refresh-widgets';

describe('while the app is open', () => {
  async function changeUser(changes) {
    const { server, services } = renderScreen('Privacy');
    await waitFor(() => expect(services.widgets.summary).not.toBeNull());
    Object.assign(server.state.user, changes);
    await act(async () =>
      server.realtime.emitServerEvent('resource:change', { resources: ['user'] }),
    );
    return services.widgets;
  }

  it('saves today’s figures', async () => {
    const { widgets } = renderScreen('Privacy').services;

    await waitFor(() => expect(widgets.summary?.entries[0].streakText).toBe('12 days'));
  });

  it('saves a change of language', async () => {
    const widgets = await changeUser({ locale: 'ko' });

    await waitFor(() => expect(widgets.summary.labels.today).toBe('오늘'));
  });

  it('saves a change of the slime', async () => {
    const widgets = await changeUser({ slime: { color: 0, sproutLevel: 1, hat: 'hat_chef' } });

    await waitFor(() => expect(widgets.summary.slimeLayers).toContain('slime/hat_chef-1'));
  });
});

it('does not overwrite the widgets with the cached summary on an offline start', async () => {
  const context = renderScreen('Privacy');
  const { widgets, connectivity } = context.services;
  await waitFor(() => expect(widgets.summary).not.toBeNull());
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await screen.unmountAsync();
  connectivity.setOnline(false);
  const saveSummary = jest.spyOn(widgets, 'saveSummary');

  renderScreen('Privacy', context);
  await screen.findByText(/^You’re offline/);

  expect(saveSummary).not.toHaveBeenCalled();
});

describe('in the background', () => {
  it('saves the summary in the account’s language', async () => {
    const { services } = createTestContext({ user: { locale: 'ja' } });

    await refreshWidgets(services);

    expect(services.widgets.summary.entries[0].streakText).toBe('12日');
  });

  it('keeps the summary while offline', async () => {
    const { services } = createTestContext();
    await refreshWidgets(services);
    services.connectivity.setOnline(false);

    await expect(refreshWidgets(services)).rejects.toMatchObject({ code: 'server_unreachable' });

    expect(services.widgets.summary).not.toBeNull();
  });

  it('clears the summary once the server has ended the sign-in', async () => {
    const { server, services } = createTestContext();
    await refreshWidgets(services);
    server.failRoute('GET /summary', 401, 'unauthorized');

    await refreshWidgets(services);

    expect(services.widgets.summary).toBeNull();
  });

  it('discards a response that arrives after sign-out', async () => {
    const { server, services } = createTestContext();
    server.handlers['GET /me'] = () => {
      void services.secureStorage.removeItem('auth-session');
      return server.state.user;
    };

    await refreshWidgets(services);

    expect(services.widgets.summary).toBeNull();
  });
});

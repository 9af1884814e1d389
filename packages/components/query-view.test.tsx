import { act, screen } from '@testing-library/react-native';

import { findButton, pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

it('names the cause of a failed request', async () => {
  const context = createTestContext();
  context.server.failRoute('GET /blocks', 429, 'rate_limited');

  renderScreen('BlockedUsers', context);

  expect(await screen.findByText('Too many tries. Wait a little, then try again.')).toBeVisible();
});

it('loads the data on Try again', async () => {
  const { server } = renderScreen('BlockedUsers', createTestContext({ scenario: 'error' }));
  await screen.findByText('This didn’t load');
  server.restoreRoute('GET /blocks');

  await pressButton('Try again');

  expect(await screen.findByText('Unblock')).toBeVisible();
});

it('offers no retry for an error that would recur', async () => {
  const context = createTestContext();
  context.server.failRoute('GET /teams/{id}/report', 404, 'not_found');
  renderScreen('TeamReport', context, { teamId: 'deleted-team' });

  await screen.findByText('That isn’t available anymore.');

  expect(screen.queryByText('Try again')).toBeNull();
});

describe('a background refetch after an error', () => {
  async function startRefetch() {
    const { server } = renderScreen('BlockedUsers', createTestContext({ scenario: 'error' }));
    await screen.findByText('This didn’t load');
    server.stallRoute('GET /blocks');
    act(() => server.realtime.emitServerEvent('connect'));
    await act(() => jest.advanceTimersByTimeAsync(100));
    return server;
  }

  it('keeps the error on the screen', async () => {
    await startRefetch();

    expect(screen.getByText('This didn’t load')).toBeVisible();
    expect(await findButton('Try again')).toBeBusy();
  });

  it('shows the data when it arrives', async () => {
    const server = await startRefetch();

    server.restoreRoute('GET /blocks');

    expect(await screen.findByText('Unblock')).toBeVisible();
  });
});

it('loads uncached data by itself once the phone is online again', async () => {
  const context = renderScreen('BlockedUsers', createTestContext({ scenario: 'loading' }));
  await screen.findByText('Blocked users');
  await act(async () => context.services.connectivity.setOnline(false));
  await screen.findByText('This needs a connection');
  context.server.restoreRoute('GET /blocks');

  await act(async () => context.services.connectivity.setOnline(true));

  expect(await screen.findByText('Unblock')).toBeVisible();
});

it('replaces an error with the offline state when the phone goes offline', async () => {
  const { services } = renderScreen('BlockedUsers', createTestContext({ scenario: 'error' }));
  await screen.findByText('This didn’t load');

  await act(async () => services.connectivity.setOnline(false));

  expect(screen.getByText('This needs a connection')).toBeVisible();
});

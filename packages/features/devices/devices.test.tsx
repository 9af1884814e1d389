import { act, screen, waitFor } from '@testing-library/react-native';

import { createAgentSession } from '@/dev/in-memory-server/agent-session-fixtures';
import { createDevice } from '@/dev/in-memory-server/device-handlers';
import { getTimestampMinutesAgo } from '@/dev/in-memory-server/timestamps';
import { fillField, findButton, pressButton, selectOption } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

const UNIX_COMMAND = 'curl -fsSL https://mossbit.example/hook.sh | sh -s K7QM-2XPD';

describe('linking a computer', () => {
  it('copies the command', async () => {
    const { services } = renderScreen('AddDevice');

    await pressButton('Copy command');

    expect(services.clipboard.copyText).toHaveBeenCalledWith(UNIX_COMMAND);
  });

  it('shares the command', async () => {
    const { services } = renderScreen('AddDevice');

    await pressButton('Send');

    expect(services.sharing.sharedContents).toEqual([{ kind: 'text', content: UNIX_COMMAND }]);
  });

  it('shows the PowerShell command for Windows', async () => {
    renderScreen('AddDevice');

    await selectOption('Windows');

    expect(await screen.findByText(/hook\.ps1/)).toBeVisible();
  });

  it('counts down to the expiry', async () => {
    renderScreen('AddDevice');
    await screen.findByText('Works once · expires in 15:00');

    await act(() => jest.advanceTimersByTimeAsync(55_000));

    expect(screen.getByText('Works once · expires in 14:05')).toBeVisible();
  });

  it('renews an expired command', async () => {
    renderScreen('AddDevice');
    await screen.findByText(UNIX_COMMAND);
    jest.setSystemTime(Date.now() + 15 * 60_000);

    await pressButton('Get a new command');

    expect(await screen.findByText('Works once · expires in 15:00')).toBeVisible();
  });

  it('stops waiting for the computer once the command has expired', async () => {
    renderScreen('AddDevice');
    await screen.findByText('Waiting for your computer…');

    jest.setSystemTime(Date.now() + 15 * 60_000);
    await screen.findByText(/^This command has expired/);

    expect(screen.queryByText('Waiting for your computer…')).toBeNull();
  });

  it('offers help after a minute', async () => {
    renderScreen('AddDevice');
    await screen.findByText(UNIX_COMMAND);

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('Nothing yet?')).toBeVisible();
  });

  it('shows why no command could be created', async () => {
    const context = createTestContext();
    context.server.failRoute('POST /devices/pairing', 409, 'device_limit_reached');

    renderScreen('AddDevice', context);

    expect(await screen.findByText(/You can’t link more computers/)).toBeVisible();
  });

  it('leads to the computer list at the computer limit', async () => {
    const context = createTestContext();
    context.server.failRoute('POST /devices/pairing', 409, 'device_limit_reached');
    renderScreen('Settings', context);
    await pressButton('Link a computer');

    await pressButton('Manage computers');

    expect(await findButton(/build-box/)).toBeVisible();
  });

  it('creates the command on Try again after a server error', async () => {
    const context = createTestContext();
    context.server.failRoute('POST /devices/pairing');
    renderScreen('AddDevice', context);
    await findButton('Try again');
    context.server.restoreRoute('POST /devices/pairing');

    await pressButton('Try again');

    expect(await screen.findByText(UNIX_COMMAND)).toBeVisible();
  });
});

describe('a newly linked computer', () => {
  async function linkWithSession(sessionFields) {
    const { server } = renderScreen('AddDevice');
    await screen.findByText(UNIX_COMMAND);
    const devices = [createDevice('studio', 'windows', 5)];
    server.handlers['GET /devices'] = () => ({ devices });
    server.handlers['GET /sessions'] = () => ({ sessions: [createAgentSession(sessionFields)] });
    act(() => server.realtime.emitServerEvent('connect'));
    await screen.findByText('Linked to studio');
  }

  it('is confirmed by its first event', async () => {
    await linkWithSession({ deviceName: 'studio', lastEventAt: getTimestampMinutesAgo(1) });

    expect(screen.getByText(/^It works!/)).toBeVisible();
  });

  it.each([
    ['another computer', 'build-box', 1],
    ['before the link', 'studio', 9],
  ])('is not confirmed by an event from %s', async (_name, deviceName, ageMinutes) => {
    await linkWithSession({ deviceName, lastEventAt: getTimestampMinutesAgo(ageMinutes) });

    expect(screen.getByText('Restart your AI tool')).toBeVisible();
  });
});

it('offers help while a linked computer has reported nothing', async () => {
  const handlers = { 'GET /devices': () => ({ devices: [createDevice('studio', 'macos')] }) };
  renderScreen('Forest', createTestContext({ scenario: 'empty', handlers }));

  await pressButton(/^Send your first prompt/);

  expect(screen.getByText('~/.mossbit/bin/mossbit status')).toBeVisible();
});

describe('the computer list', () => {
  it('shows when each computer was last seen', async () => {
    renderScreen('Settings');

    expect(await screen.findByRole('button', { name: /build-box/ })).toHaveTextContent(
      /Last seen 2 days ago/,
    );
  });

  it('renames a computer', async () => {
    renderScreen('Settings');
    await pressButton(/build-box/);

    await pressButton('Rename');
    await fillField('Computer name', 'office');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /office/ })).toBeVisible();
  });

  it('revokes a computer after confirmation', async () => {
    renderScreen('Settings');
    await pressButton(/build-box/);

    await pressButton('Revoke access');
    await pressButton('Revoke');

    await waitFor(() => expect(screen.queryByText(/build-box/)).not.toBeOnTheScreen());
  });
});

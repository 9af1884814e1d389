import { act, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '@/dev/in-memory-server/handler-types';
import { fillField, pressButton, selectOption } from '@/dev/testing/actions';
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

    await pressButton('Share command');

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

  it('offers help after a minute', async () => {
    renderScreen('AddDevice');
    await screen.findByText(UNIX_COMMAND);

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('Nothing yet?')).toBeVisible();
  });

  it('shows why no command could be created', async () => {
    const handlers = {
      'POST /devices/pairing': () => Promise.reject(new HttpError(409, 'device_limit_reached')),
    };

    renderScreen('AddDevice', createTestContext({ handlers }));

    expect(await screen.findByText(/You can’t link more computers/)).toBeVisible();
  });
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

import { act, screen } from '@testing-library/react-native';

import { HttpError } from '@/dev/in-memory-server/handler-types';
import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

const KUDOS_ROUTE = 'POST /teams/{id}/kudos';
const NUDGE_ROUTE = 'POST /teams/{id}/nudges';

async function renderTeam(context = createTestContext()) {
  renderScreen('TeamDetail', context, { teamId: 'team-0' });
  await screen.findByText('Noor');
  return context;
}

function setOnline({ services }, isOnline) {
  return act(async () => services.connectivity.setOnline(isOnline));
}

async function restartApp(context) {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await screen.unmountAsync();
  // A killed process runs no retry.
  jest.clearAllTimers();
  await renderTeam(context);
}

describe('online', () => {
  it('sends kudos and confirms it', async () => {
    const { server } = await renderTeam();

    await pressButton('Send kudos to Sam');

    expect(await screen.findByText('Kudos sent to Sam')).toBeVisible();
    expect(server.getRequestBodies(KUDOS_ROUTE)).toEqual([
      { id: expect.any(String), toUserId: 'coder-2' },
    ]);
  });

  it("sends a nudge from the member's sheet, which closes", async () => {
    await renderTeam();
    await pressButton(/^Noor/);

    await pressButton('Nudge');

    expect(await screen.findByText('You nudged Noor')).toBeVisible();
    expect(screen.queryByText('Block')).toBeNull();
  });

  it('refuses a second nudge with "Already nudged today"', async () => {
    const { server } = await renderTeam();
    await pressButton('Nudge Noor');
    await screen.findByText('You nudged Noor');
    await screen.findByHintText('Already nudged today');

    await pressButton('Nudge Noor');

    expect(await screen.findByText('Already nudged today')).toBeVisible();
    expect(server.getRequestBodies(NUDGE_ROUTE)).toHaveLength(1);
  });

  it('explains why an active teammate cannot be nudged', async () => {
    const { server } = await renderTeam();

    await pressButton('Nudge Sam');

    expect(await screen.findByText(/after a full day of rest/)).toBeVisible();
    expect(server.getRequestBodies(NUDGE_ROUTE)).toEqual([]);
  });

  it('refuses kudos to a teammate who has just been blocked', async () => {
    await renderTeam();
    await pressButton(/^Sam/);
    await pressButton('Block');
    await pressButton('Block');
    await screen.findAllByHintText(/can’t send anything/);

    await pressButton('Send kudos to Sam');

    expect(await screen.findByText('You can’t send anything to this person.')).toBeVisible();
  });
});

describe('offline queue', () => {
  it('shows queued kudos as pending', async () => {
    await setOnline(await renderTeam(), false);

    await pressButton('Send kudos to Sam');
    await pressButton('Send kudos to Sam');

    expect(await screen.findByText('2 kudos waiting to send')).toBeVisible();
  });

  it('still shows a queued nudge as pending after a restart', async () => {
    const context = await renderTeam();
    await setOnline(context, false);
    await pressButton('Nudge Noor');

    await restartApp(context);

    expect(await screen.findByText('Nudge waiting to send')).toBeVisible();
  });

  it('sends kudos once after a restart and a reconnection', async () => {
    const context = await renderTeam();
    await setOnline(context, false);
    await pressButton('Send kudos to Sam');
    await restartApp(context);

    await setOnline(context, true);
    await screen.findByText('Kudos sent to Sam');
    await restartApp(context);

    expect(context.server.getRequestBodies(KUDOS_ROUTE)).toHaveLength(1);
  });

  it('sends queued kudos when the app starts online', async () => {
    const context = await renderTeam();
    await setOnline(context, false);
    await pressButton('Send kudos to Sam');
    context.services.connectivity.isOnline = true;

    await restartApp(context);

    expect(context.server.getRequestBodies(KUDOS_ROUTE)).toHaveLength(1);
  });

  it('repeats the id of a request that was in flight when the app was killed', async () => {
    const context = await renderTeam(
      createTestContext({ handlers: { [KUDOS_ROUTE]: () => new Promise(() => {}) } }),
    );
    await pressButton('Send kudos to Sam');

    await restartApp(context);

    const bodies = context.server.getRequestBodies(KUDOS_ROUTE);
    expect(bodies).toEqual([bodies[0], bodies[0]]);
  });

  it('retries with the same id after a server error', async () => {
    const handler = jest.fn().mockRejectedValueOnce(new HttpError(500, 'internal_error'));
    const { server } = await renderTeam(
      createTestContext({ handlers: { [KUDOS_ROUTE]: handler } }),
    );

    await pressButton('Send kudos to Sam');
    await screen.findByText('Kudos sent to Sam');

    const bodies = server.getRequestBodies(KUDOS_ROUTE);
    expect(bodies).toEqual([bodies[0], bodies[0]]);
  });

  it('queues only one nudge to a teammate', async () => {
    const context = await renderTeam();
    await setOnline(context, false);
    await pressButton('Nudge Noor');
    await screen.findByText('Nudge waiting to send');
    await pressButton('Nudge Noor');

    await setOnline(context, true);
    await screen.findByText('You nudged Noor');

    expect(context.server.getRequestBodies(NUDGE_ROUTE)).toHaveLength(1);
  });
});

describe('a rejection at replay', () => {
  async function replayRejectedNudge() {
    const context = await renderTeam();
    context.server.failRoute(NUDGE_ROUTE, 409, 'already_nudged');
    await setOnline(context, false);
    await pressButton('Nudge Noor');
    await restartApp(context);
    await setOnline(context, true);
  }

  it('stays visible after its toast, with the recipient and the reason', async () => {
    await replayRejectedNudge();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText('Your nudge to Noor wasn’t sent')).toBeVisible();
    expect(screen.getByText('Already nudged today')).toBeVisible();
  });

  it('is shown once for repeated kudos to one teammate', async () => {
    const context = await renderTeam();
    context.server.failRoute(KUDOS_ROUTE, 409, 'kudos_limit_reached');
    await setOnline(context, false);
    await pressButton('Send kudos to Sam');
    await pressButton('Send kudos to Sam');

    await setOnline(context, true);
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getAllByText('Your kudos to Sam wasn’t sent')).toHaveLength(1);
  });

  it('can be dismissed', async () => {
    await replayRejectedNudge();

    await pressButton('Close');
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(screen.queryByText('Your nudge to Noor wasn’t sent')).toBeNull();
  });
});

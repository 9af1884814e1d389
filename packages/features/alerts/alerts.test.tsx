import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderApp, renderScreen } from '@/dev/testing/render-app';

const WAITING_ALERT = { kind: 'waiting', sessionId: 'session-checkout' } as const;
const SESSION_DETAILS = 'Needs your approval or answer on MacBook Pro';

function renderWithPermission(permission) {
  const context = createTestContext();
  context.services.push.permission = permission;
  return renderScreen('Activity', context);
}

function expectRegisteredToken(server, token) {
  return waitFor(() =>
    expect(server.getRequestBodies('POST /push-tokens').at(-1)).toEqual({ token, platform: 'ios' }),
  );
}

describe('permission', () => {
  it('is not offered before the first session', async () => {
    renderScreen('Activity', createTestContext({ scenario: 'empty' }));

    await screen.findByText('Last 7 days');

    expect(screen.queryByText('Turn on alerts')).toBeNull();
  });

  it('registers the token once granted', async () => {
    const { server } = renderWithPermission('undetermined');

    await pressButton(/Turn on alerts/);

    await expectRegisteredToken(server, 'fake-push-token');
  });

  it('leaves only the badge when denied', async () => {
    const { server, services } = renderWithPermission('undetermined');
    services.push.promptResult = 'denied';

    await pressButton(/Turn on alerts/);
    await screen.findByText('Alerts are off');

    expect(screen.getByLabelText('Activity, 1 waiting')).toBeVisible();
    expect(server.getRequestBodies('POST /push-tokens')).toEqual([]);
  });

  it("links to the system's settings when denied", async () => {
    const { services } = renderWithPermission('denied');

    await pressButton(/Alerts are off/);

    expect(services.push.settingsOpenCount).toBe(1);
  });

  it("registers the token on return from granting it in the system's settings", async () => {
    const { server, services } = renderWithPermission('denied');
    await screen.findByText('Alerts are off');

    await act(async () => focusManager.setFocused(false));
    services.push.permission = 'granted';
    await act(async () => focusManager.setFocused(true));

    await expectRegisteredToken(server, 'fake-push-token');
  });
});

it('registers a rotated token', async () => {
  const { server, services } = renderWithPermission('granted');
  await expectRegisteredToken(server, 'fake-push-token');

  await act(async () => services.push.rotateToken('rotated-token'));

  await expectRegisteredToken(server, 'rotated-token');
});

describe('a tapped alert', () => {
  it('opens its session from another screen', async () => {
    const { services } = renderScreen('Forest');
    await pressButton('Settings');

    await act(async () => services.push.openAlert(WAITING_ALERT));

    expect(await screen.findByText(SESSION_DETAILS)).toBeVisible();
  });

  it('opens its session from a cold start', async () => {
    const context = createTestContext();
    context.services.push.openAlert(WAITING_ALERT);

    renderApp(context);

    expect(await screen.findByText(SESSION_DETAILS)).toBeVisible();
  });

  it.each(['kudos', 'nudge'] as const)('opens the inbox for kind %s', async (kind) => {
    const context = createTestContext();
    context.services.push.openAlert({ kind });

    renderApp(context);

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
  });
});

import { act, screen } from '@testing-library/react-native';

import { createDevice } from '@/dev/in-memory-server/device-handlers';
import { fillField, pressButton, selectOption } from '@/dev/testing/actions';
import { createTestContext, renderApp } from '@/dev/testing/render-app';

function renderOnboarding() {
  return renderApp(createTestContext({ scenario: 'empty', user: { displayName: '' } }));
}

async function submitProfile() {
  await fillField('Your name', 'Robin');
  await pressButton('Continue');
}

it('saves the name and the slime color', async () => {
  const { server } = renderOnboarding();
  await selectOption('Pink');

  await submitProfile();
  await screen.findByText('Step 2 of 2');

  expect(server.getRequestBodies('PATCH /me')).toEqual([{ displayName: 'Robin', slimeColor: 5 }]);
});

it('greets the user by the name being typed', async () => {
  renderOnboarding();

  await fillField('Your name', 'Robin ');

  expect(screen.getByText('Hi, Robin!')).toBeVisible();
});

it('shows why the server refused the name', async () => {
  renderOnboarding().server.failRoute('PATCH /me', 400, 'invalid_display_name');

  await submitProfile();

  expect(await screen.findByText('Use 2 to 24 characters.')).toBeVisible();
});

it('lets the user sign out of an account created by mistake', async () => {
  renderOnboarding();
  await screen.findByText('New account for robin@mossbit.test');

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Email')).toBeVisible();
});

describe('once a computer is paired', () => {
  beforeEach(async () => {
    const { server } = renderOnboarding();
    await submitProfile();
    await screen.findByText(/^curl /);
    server.handlers['GET /devices'] = () => ({ devices: [createDevice('studio', 'macos')] });
    act(() => server.realtime.emitServerEvent('resource:change', { resources: ['devices'] }));
  });

  it('names the computer', async () => {
    expect(await screen.findByText('Linked to studio')).toBeVisible();
  });

  it('still names it after a return from the previous step', async () => {
    await screen.findByText('Linked to studio');

    await pressButton('Back');
    await pressButton('Continue');

    expect(await screen.findByText('Linked to studio')).toBeVisible();
  });

  it('offers alerts', async () => {
    expect(await screen.findByText('Turn on alerts')).toBeVisible();
  });

  it('explains what earns energy', async () => {
    expect(await screen.findByText('per commit')).toBeVisible();
  });
});

it('moves to the garden on the first event', async () => {
  const { server } = renderOnboarding();
  await submitProfile();
  await screen.findByText(/^curl /);
  server.state.user.hasActivity = true;

  act(() => server.realtime.emitServerEvent('event:first', { tool: 'claude_code' }));

  expect(await screen.findByLabelText('Garden')).toBeSelected();
});

it('lets the user skip to the garden', async () => {
  renderOnboarding();
  await submitProfile();

  await pressButton('Skip for now');

  expect(await screen.findByLabelText('Garden')).toBeSelected();
});

import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderScreen } from '@/dev/testing/render-app';

async function renderInAppState(state) {
  jest.mocked(AppState.addEventListener).mockClear();
  const { server } = renderScreen('Settings');
  await screen.findByText('Robin');
  await setAppState(state);
  return server;
}

function setAppState(state) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(state)));
}

it('closes the socket in the background', async () => {
  const server = await renderInAppState('background');

  expect(server.realtime.isConnected).toBe(false);
});

it('keeps the socket open under a system dialog', async () => {
  const server = await renderInAppState('inactive');

  expect(server.realtime.isConnected).toBe(true);
});

it('shows what changed while the app was in the background', async () => {
  const server = await renderInAppState('background');
  server.state.user.displayName = 'Wren';

  await setAppState('active');

  expect(await screen.findByText('Wren')).toBeVisible();
});

import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

/** Renders Settings with a device list that is not an array, which makes rendering throw. */
function renderCrashingScreen() {
  const handlers = { 'GET /devices': () => ({ devices: {} }) };
  return renderScreen('Settings', createTestContext({ handlers }));
}

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

it('shows the crash screen when rendering throws', async () => {
  renderCrashingScreen();

  expect(await screen.findByText('Something broke')).toBeVisible();
});

it('recovers from a crash that a stored response caused', async () => {
  const { server } = renderCrashingScreen();
  await screen.findByText('Something broke');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  server.handlers['GET /devices'] = () => ({ devices: [] });

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});

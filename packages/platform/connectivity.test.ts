import { addNetworkStateListener } from 'expo-network';

import { connectivity } from './connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

it('recovers from an offline event that no online event follows', async () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;

  emitState({ isConnected: false });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

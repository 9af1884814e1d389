import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createRealtimeService } from './realtime';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

/** `active` is whether Socket.IO will reconnect by itself. */
function failConnection({ active }) {
  const socket = Object.assign(new EventEmitter(), {
    active,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  jest.mocked(io).mockReturnValue(socket);
  const realtime = createRealtimeService('https://mossbit.example');
  realtime.connect(() => 'token');
  socket.emit('connect_error');
  return { realtime, socket };
}

it('connects again after a rejected handshake', () => {
  const { socket } = failConnection({ active: false });

  jest.runAllTimers();

  expect(socket.connect).toHaveBeenCalledTimes(2);
});

it("leaves a network failure to Socket.IO's own backoff", () => {
  const { socket } = failConnection({ active: true });

  jest.runAllTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('does not connect again after disconnect', () => {
  const { realtime, socket } = failConnection({ active: false });

  realtime.disconnect();
  jest.runAllTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

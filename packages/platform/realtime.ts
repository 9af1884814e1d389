import { io } from 'socket.io-client';

import type { ServerEvents } from '@/packages/api/types';

export type RealtimeEvents = ServerEvents & { connect: void; disconnect: void };

export type ClientEventName = 'feed:subscribe' | 'feed:unsubscribe';

export interface RealtimeService {
  /** Connects, and reconnects with backoff until `disconnect` is called. */
  connect(getToken: () => string | undefined): void;
  disconnect(): void;
  /** Returns a function that removes the listener. Listeners outlive reconnections. */
  addListener<Name extends keyof RealtimeEvents>(
    name: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): () => void;
  sendEvent(name: ClientEventName): void;
}

const MAX_RECONNECTION_DELAY_MS = 15_000;

export function createRealtimeService(apiUrl: string): RealtimeService {
  const socket = io(apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not retry a rejected handshake, which a database outage also causes.
  socket.on('connect_error', () => {
    if (!socket.active) retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
  });

  return {
    connect(getToken) {
      socket.auth = (sendAuth) => sendAuth({ token: getToken() });
      socket.connect();
    },

    disconnect() {
      clearTimeout(retryTimer);
      socket.disconnect();
    },

    addListener(name, listener) {
      socket.on<string>(name, listener);
      return () => socket.off<string>(name, listener);
    },

    sendEvent(name) {
      socket.emit(name);
    },
  };
}

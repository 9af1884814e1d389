import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEFAULT_SERVER_PORT } from './dev-server-port';

const PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? DEFAULT_SERVER_PORT;

/** The dev server runs on the computer that serves the bundle, so a phone needs no setting. */
function getHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
}

export const DEV_SERVER_URL = `http://${getHostname()}:${PORT}`;

/** Calls one of the dev server's `/dev` routes: GET without a `body`, POST with one. */
export async function callDevRoute<Result = void>(path: string, body?: object): Promise<Result> {
  const response = await fetch(
    `${DEV_SERVER_URL}/dev${path}`,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  const text = await response.text();
  if (!response.ok) throw new Error(`/dev${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

import { defineConfig } from '@playwright/test';
import which from 'which';

import { PREVIEW_PORT, SERVER_PORT, SERVER_URL } from './e2e/support/addresses';

const BUILD_TIMEOUT_MS = 600_000;
const TOUR_TIMEOUT_MS = 300_000;
const TOUR_OPTIONS = {
  actionTimeout: 30_000,
  contextOptions: { reducedMotion: 'reduce' },
} as const;

function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = '/mossbit_e2e';
  return url.href;
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
    },
  },
  webServer: {
    command: `npm run export:preview && npx expo serve dist/preview --port ${PREVIEW_PORT}`,
    env: { EXPO_PUBLIC_DEV_SERVER_PORT: SERVER_PORT, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    port: Number(PREVIEW_PORT),
    timeout: BUILD_TIMEOUT_MS,
  },
  projects: [
    {
      name: 'flows',
      workers: 1,
      testMatch: '*.spec.ts',
      webServer: {
        command: 'go run ./dev -fixtures',
        cwd: 'apps/server',
        env: { LISTEN_HOST: '127.0.0.1', PORT: SERVER_PORT, DATABASE_URL: getDatabaseUrl() },
        url: `${SERVER_URL}/health`,
        timeout: BUILD_TIMEOUT_MS,
      },
    },
    {
      name: 'accessibility',
      testMatch: 'screens/accessibility.ts',
      fullyParallel: true,
      timeout: TOUR_TIMEOUT_MS,
      use: TOUR_OPTIONS,
    },
    {
      name: 'screenshots',
      testMatch: 'screens/screenshots.ts',
      fullyParallel: true,
      timeout: TOUR_TIMEOUT_MS,
      use: { ...TOUR_OPTIONS, deviceScaleFactor: 2 },
    },
  ],
});

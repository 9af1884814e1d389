import { defineConfig } from '@playwright/test';
import which from 'which';

import { METRO_PORT, SERVER_PORT, SERVER_URL } from './e2e/support/addresses';

function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = '/mossbit_e2e';
  return url.href;
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${METRO_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
    },
  },
  projects: [
    { name: 'bundle', testMatch: 'bundle.setup.ts' },
    { name: 'flows', testMatch: '*.spec.ts', dependencies: ['bundle'] },
  ],
  webServer: {
    command: 'npm run dev',
    url: `${SERVER_URL}/health`,
    env: { PORT: SERVER_PORT, METRO_PORT, DATABASE_URL: getDatabaseUrl(), CI: '1' },
    reuseExistingServer: true,
    timeout: 600_000,
  },
});

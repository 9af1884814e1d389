/** Runs the dev server and Metro together. When either exits, the other is stopped. */
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { concurrently } from 'concurrently';

import { DEFAULT_SERVER_PORT } from '../dev-server-port';

const serverPort = process.env.PORT ?? DEFAULT_SERVER_PORT;
const metroPort = process.env.METRO_PORT ?? '8081';

async function exitIfPortIsBusy(variableName: string, port: string): Promise<void> {
  const listener = createServer().listen(Number(port));
  try {
    await once(listener, 'listening');
  } catch {
    console.error(
      `Port ${port} is in use. Stop the program that listens on it, or set ${variableName} in .env.`,
    );
    process.exit(1);
  }
  await once(listener.close(), 'close');
}

async function waitForServer(): Promise<void> {
  for (;;) {
    const response = await fetch(`http://127.0.0.1:${serverPort}/health`).catch(() => null);
    if (response?.ok) return;
    await setTimeout(500);
  }
}

/** Follows the server's own output, which lists the test logins. */
function printInstructions(): void {
  console.log(`App preview:    http://localhost:${metroPort}

The dev menu, at the right edge of the app, has each test login and the latest sign-in code.
Ctrl-C stops everything.
`);
}

async function startProcesses(): Promise<void> {
  await exitIfPortIsBusy('PORT', serverPort);
  await exitIfPortIsBusy('METRO_PORT', metroPort);
  console.log('Building the server. The first build takes a few minutes.');
  void waitForServer().then(printInstructions);

  await concurrently(
    [
      { command: 'go run ./dev -fixtures', cwd: 'apps/server', env: { PORT: serverPort } },
      {
        command: `node --conditions=mossbit-dev node_modules/expo/bin/cli start --port ${metroPort}`,
        env: { EXPO_PUBLIC_DEV_SERVER_PORT: serverPort },
      },
    ],
    { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
  ).result;
}

startProcesses().then(
  () => process.exit(0),
  () => process.exit(1),
);

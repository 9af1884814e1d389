import { randomUUID } from 'node:crypto';

import { SERVER_URL } from './addresses';
import { NOON_TIME_ZONE } from './time-zone';

export async function callServer(
  route: string,
  { token, body }: { token?: string; body?: object } = {},
) {
  const [method, path] = route.split(' ');
  const response = await fetch(SERVER_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

export function createEmail() {
  return `${randomUUID()}@mossbit.test`;
}

export async function getSignInCode(email: string) {
  const emails = await callServer(`GET /dev/emails?to=${email}`);
  return emails.at(-1)?.text.match(/\d{6}/)[0];
}

/** A new, named account on the dev server. */
export class TestUser {
  private deviceToken?: string;

  private constructor(
    readonly id: string,
    readonly token: string,
  ) {}

  static async create(displayName = 'Robin') {
    const { token } = await callServer('POST /dev/sign-in', { body: { email: createEmail() } });
    const body = { displayName, timeZone: NOON_TIME_ZONE };
    const { id } = await callServer('PATCH /me', { token, body });
    return new TestUser(id, token);
  }

  callApi(route: string, body?: object) {
    return callServer(route, { token: this.token, body });
  }

  /** Posts events as the hook would. Each needs only the fields that matter to the test. */
  async ingestEvents(...events: object[]) {
    this.deviceToken ??= await this.pairDevice();
    const defaults = { sessionId: 'session-1', tool: 'claude_code', project: 'shop', files: 0 };
    const at = new Date().toISOString();
    const body = {
      events: events.map((event) => ({ ...defaults, id: randomUUID(), at, ...event })),
    };
    await callServer('POST /ingest', { token: this.deviceToken, body });
  }

  private async pairDevice() {
    const { token: pairingToken } = await this.callApi('POST /devices/pairing');
    const body = { pairingToken, name: 'laptop', os: 'linux' };
    return (await callServer('POST /devices', { body })).deviceToken;
  }
}

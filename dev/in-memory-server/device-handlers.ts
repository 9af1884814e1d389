import type { Device } from '@/packages/api/types';

import { HttpError, type Handlers, type ServerState } from './handler-types';
import { getTimestampMinutesAgo } from './timestamps';

const PAIRING_TOKEN = 'K7QM-2XPD';

export function createDevice(name: string, os: Device['os'], idleMinutes = 0): Device {
  const lastSeenAt = getTimestampMinutesAgo(idleMinutes);
  return { id: `device-${os}`, name, os, lastSeenAt, createdAt: lastSeenAt };
}

export function createDeviceHandlers({ isEmpty }: ServerState): Handlers {
  let devices = isEmpty
    ? []
    : [createDevice('MacBook Pro', 'macos', 2), createDevice('build-box', 'linux', 3000)];

  return {
    'POST /devices/pairing': () => ({
      token: PAIRING_TOKEN,
      expiresAt: getTimestampMinutesAgo(-15),
      expiresInSeconds: 900,
      commands: {
        unix: `curl -fsSL https://mossbit.example/hook.sh | sh -s ${PAIRING_TOKEN}`,
        windows: `& ([scriptblock]::Create((irm https://mossbit.example/hook.ps1))) ${PAIRING_TOKEN}`,
      },
    }),
    'GET /devices': () => ({ devices }),
    'PATCH /devices/{id}': ({ params, body }) => {
      const device = devices.find(({ id }) => id === params.id);
      if (!device) throw new HttpError(404, 'not_found');
      return Object.assign(device, body);
    },
    'DELETE /devices/{id}': ({ params }) => {
      devices = devices.filter(({ id }) => id !== params.id);
    },
  };
}

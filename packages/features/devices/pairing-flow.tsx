import { useState, type ReactNode } from 'react';

import { useDevices } from '@/packages/api/queries/devices';
import type { Device } from '@/packages/api/types';

import { LinkedDeviceCard } from './linked-device-card';
import { PairingCommand } from './pairing-command';
import { PairingStatus } from './pairing-status';

/** Returns the computer that was paired after the device list first loaded. */
function useNewDevice(): Device | undefined {
  const { data: devices } = useDevices();
  const [initialDevices, setInitialDevices] = useState(devices);
  if (devices && !initialDevices) setInitialDevices(devices);
  return devices?.find((device) => initialDevices?.every(({ id }) => id !== device.id));
}

/** Shows the command until a computer pairs, and then that computer and `children`. */
export function PairingFlow({ children }: { children: ReactNode }): ReactNode {
  const device = useNewDevice();

  return device ? (
    <>
      <LinkedDeviceCard device={device} />
      {children}
    </>
  ) : (
    <>
      <PairingCommand />
      <PairingStatus key="pairing" awaitedStep="pairing" />
    </>
  );
}

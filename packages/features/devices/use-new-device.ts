import { useState } from 'react';

import { useDevices } from '@/packages/api/queries/devices';
import type { Device } from '@/packages/api/types';

/** Returns the computer that was paired after the device list first loaded. */
export function useNewDevice(): Device | undefined {
  const { data: devices } = useDevices();
  const [initialDevices, setInitialDevices] = useState(devices);
  if (devices && !initialDevices) setInitialDevices(devices);
  return devices?.find((device) => initialDevices?.every(({ id }) => id !== device.id));
}

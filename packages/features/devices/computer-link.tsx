import { useState, type ReactNode } from 'react';

import { useUser } from '@/packages/api/queries/user';
import type { Device } from '@/packages/api/types';

import { LinkChecklist } from './link-checklist';
import { PairingCommand } from './pairing-command';

/** Shows the pairing command until `device` is paired, and then what is left to do. */
export function ComputerLink({ device }: { device: Device | undefined }): ReactNode {
  const { hasActivity } = useUser();
  const [hadActivityOnMount] = useState(hasActivity);

  if (!device) return <PairingCommand />;
  if (hadActivityOnMount) return <LinkChecklist stage="paired" deviceName={device.name} />;
  return (
    <LinkChecklist stage={hasActivity ? 'reporting' : 'firstEvent'} deviceName={device.name} />
  );
}

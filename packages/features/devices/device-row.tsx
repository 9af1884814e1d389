import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device, OperatingSystem } from '@/packages/api/types';
import type { IconName } from '@/packages/components/ui/icon';
import { ListRow } from '@/packages/components/ui/list-row';
import { useFormatters } from '@/packages/lib/formatters';
import { useNow } from '@/packages/lib/use-now';

export const OPERATING_SYSTEMS: Record<OperatingSystem, { name: string; icon: IconName }> = {
  macos: { name: 'macOS', icon: 'logo-apple' },
  linux: { name: 'Linux', icon: 'logo-tux' },
  windows: { name: 'Windows', icon: 'logo-windows' },
};

interface DeviceRowProps {
  device: Device;
  title: string;
  onPress?: () => void;
}

export function DeviceRow({ device, title, onPress }: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const nowMs = useNow(60_000);

  return (
    <ListRow
      icon={OPERATING_SYSTEMS[device.os].icon}
      title={title}
      description={t('devices.lastSeen', { time: formatTimeAgo(device.lastSeenAt, nowMs) })}
      onPress={onPress}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevices } from '@/packages/api/queries/devices';
import type { Device, OperatingSystem } from '@/packages/api/types';
import { QueryView } from '@/packages/components/query-view';
import type { IconName } from '@/packages/components/ui/icon';
import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { Section } from '@/packages/components/ui/section';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { useFormatters } from '@/packages/lib/formatters';
import { useNow } from '@/packages/lib/use-now';

import { DeviceSheet } from './device-sheet';

const SYSTEM_ICONS: Record<OperatingSystem, IconName> = {
  macos: 'logo-apple',
  linux: 'logo-tux',
  windows: 'logo-windows',
};

export function DeviceList(): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const navigation = useNavigation();
  const devicesQuery = useDevices();
  const now = useNow(60_000);
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);

  return (
    <Section title={t('devices.listTitle')}>
      <QueryView query={devicesQuery} skeleton={<Skeleton className="h-28" />}>
        {(devices) => (
          <ListGroup>
            {devices.map((device) => (
              <ListRow
                key={device.id}
                icon={SYSTEM_ICONS[device.os]}
                title={device.name}
                description={t('devices.lastSeen', { time: formatTimeAgo(device.lastSeenAt, now) })}
                onPress={() => setSelectedDevice(device)}
              />
            ))}
            <ListRow
              icon="add-circle-outline"
              title={t('devices.add')}
              description={devices.length === 0 ? t('devices.installHint') : undefined}
              onPress={() => navigation.navigate('AddDevice')}
            />
          </ListGroup>
        )}
      </QueryView>
      {selectedDevice && (
        <DeviceSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />
      )}
    </Section>
  );
}

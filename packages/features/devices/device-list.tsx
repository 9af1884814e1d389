import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevices } from '@/packages/api/queries/devices';
import type { Device } from '@/packages/api/types';
import { QueryView } from '@/packages/components/query-view';
import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { Section } from '@/packages/components/ui/section';
import { Skeleton } from '@/packages/components/ui/skeleton';

import { DeviceRow } from './device-row';
import { DeviceSheet } from './device-sheet';

export function DeviceList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const devicesQuery = useDevices();
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);

  return (
    <Section title={t('devices.listTitle')}>
      <QueryView isInline query={devicesQuery} skeleton={<Skeleton className="h-28" />}>
        {(devices) => (
          <ListGroup>
            {devices.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                title={device.name}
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

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Device } from '@/packages/api/types';
import { Card } from '@/packages/components/ui/card';
import { Icon } from '@/packages/components/ui/icon';
import { Text } from '@/packages/components/ui/text';
import { useAnnouncement } from '@/packages/lib/use-announcement';
import { playSuccessHaptic } from '@/packages/platform/haptics';

export function LinkedDeviceCard({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const title = t('devices.linked', { name: device.name });
  useEffect(playSuccessHaptic, []);
  useAnnouncement(title);

  return (
    <Card className="flex-row items-center gap-3 bg-success-tint">
      <Icon name="checkmark-circle" size={36} color="success" />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading" className="text-success">
          {title}
        </Text>
        <Text variant="caption" className="text-foreground">
          {t('devices.linkedHint')}
        </Text>
      </View>
    </Card>
  );
}

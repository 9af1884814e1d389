import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSeason } from '@/packages/api/queries/garden';
import { StackScreen } from '@/packages/components/stack-screen';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';
import { PushPermissionCard } from '@/packages/features/alerts/push-permission-card';
import { ComputerLink } from '@/packages/features/devices/computer-link';
import { useNewDevice } from '@/packages/features/devices/use-new-device';
import { AgentLineup } from '@/packages/features/garden/intro/agent-lineup';
import { Landscape } from '@/packages/sprites/landscape';

export function AddDeviceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const season = useSeason();
  const device = useNewDevice();

  return (
    <StackScreen title={t('devices.add')} isRefreshable={false}>
      <View className="overflow-hidden rounded-3xl">
        <Landscape season={season} height={132}>
          <AgentLineup isAwake={device !== undefined} />
        </Landscape>
      </View>
      {!device && <Text className="text-muted">{t('devices.linkDescription')}</Text>}
      <ComputerLink device={device} />
      {device && (
        <>
          <PushPermissionCard isVisibleWhenDenied={false} />
          <Button className="mt-auto" label={t('common.done')} onPress={navigation.goBack} />
        </>
      )}
    </StackScreen>
  );
}

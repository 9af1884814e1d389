import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackScreen } from '@/packages/components/stack-screen';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';
import { LinkedDeviceCard } from '@/packages/features/devices/linked-device-card';
import { PairingCommand } from '@/packages/features/devices/pairing-command';
import { useNewDevice } from '@/packages/features/devices/use-new-device';
import { AgentLineup } from '@/packages/features/garden/intro/agent-lineup';
import { Landscape } from '@/packages/sprites/landscape';

export function AddDeviceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useNewDevice();

  return (
    <StackScreen title={t('devices.add')}>
      <View className="overflow-hidden rounded-3xl">
        <Landscape season="spring" height={168}>
          <AgentLineup isAwake={device !== undefined} />
        </Landscape>
      </View>
      {device ? (
        <>
          <LinkedDeviceCard device={device} />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </>
      ) : (
        <>
          <Text className="text-muted">{t('devices.linkDescription')}</Text>
          <PairingCommand />
        </>
      )}
    </StackScreen>
  );
}

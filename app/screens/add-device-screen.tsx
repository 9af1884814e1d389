import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '@/packages/api/queries/user';
import { StackScreen } from '@/packages/components/stack-screen';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';
import { PairingFlow } from '@/packages/features/devices/pairing-flow';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { Landscape } from '@/packages/sprites/landscape';
import { Sprite } from '@/packages/sprites/sprite';

export function AddDeviceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slime } = useUser();

  return (
    <StackScreen title={t('devices.add')}>
      <View className="overflow-hidden rounded-3xl">
        <Landscape season="spring" height={168}>
          <AnimatedSlime slime={slime} />
          <Sprite name="glyph/computer" />
        </Landscape>
      </View>
      <Text className="text-muted">{t('devices.linkDescription')}</Text>
      <PairingFlow>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </PairingFlow>
    </StackScreen>
  );
}

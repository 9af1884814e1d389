import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useDevices } from '@/packages/api/queries/devices';
import { Icon } from '@/packages/components/ui/icon';
import { Text } from '@/packages/components/ui/text';
import { Sprite } from '@/packages/sprites/sprite';

/** Invites the user to link a computer. Renders nothing once they have one. */
export function InstallCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: devices } = useDevices();

  if (devices?.length !== 0) return null;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('AddDevice')}
      className="flex-row items-center gap-3 rounded-3xl bg-primary-tint px-4 py-3 active:opacity-70"
    >
      <Sprite name="glyph/computer" />
      <View className="flex-1">
        <Text variant="label" className="text-primary">
          {t('devices.linkTitle')}
        </Text>
        <Text variant="caption">{t('devices.installHint')}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="primary" />
    </Pressable>
  );
}

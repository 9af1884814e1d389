import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevices } from '@/packages/api/queries/devices';
import { LinkCard } from '@/packages/components/link-card';
import { Sprite } from '@/packages/sprites/sprite';

/** Invites the user to link a computer. Renders nothing once they have one. */
export function InstallCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: devices } = useDevices();

  if (devices?.length !== 0) return null;
  return (
    <LinkCard
      isTinted
      leading={<Sprite name="glyph/computer" />}
      title={t('devices.linkTitle')}
      description={t('devices.installHint')}
      onPress={() => navigation.navigate('AddDevice')}
    />
  );
}

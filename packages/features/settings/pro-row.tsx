import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/packages/api/queries/user';
import { LinkCard } from '@/packages/components/link-card';
import { Sprite } from '@/packages/sprites/sprite';

export function ProRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useUser();

  return (
    <LinkCard
      isTinted
      leading={<Sprite name="glyph/crown" />}
      title={t('settings.pro.title')}
      description={isPro ? t('settings.pro.active') : t('settings.pro.offer')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

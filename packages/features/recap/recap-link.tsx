import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/packages/components/link-card';
import { Sprite } from '@/packages/sprites/sprite';

export function RecapLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      leading={<Sprite name="glyph/trophy" />}
      title={t('recap.title')}
      description={t('recap.description')}
      onPress={() => navigation.navigate('WeeklyRecap')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/packages/components/link-card';
import { Sprite } from '@/packages/sprites/sprite';

export function FeedLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      isTinted
      leading={<Sprite name="glyph/computer" />}
      title={t('feed.title')}
      description={t('feed.description')}
      onPress={() => navigation.navigate('LiveFeed')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Slime } from '@/packages/api/types';
import { LinkCard } from '@/packages/components/link-card';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';

const CODER_SLIME: Slime = { color: 2, sproutLevel: 2, hat: 'hat_headphones' };

export function FeedLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      isTinted
      leading={
        <View className="-mx-2 -mt-3">
          <SlimeAvatar slime={CODER_SLIME} scale={1.5} />
        </View>
      }
      title={t('feed.title')}
      description={t('feed.description')}
      onPress={() => navigation.navigate('LiveFeed')}
    />
  );
}

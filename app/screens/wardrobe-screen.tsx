import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/packages/components/stack-screen';
import { Wardrobe } from '@/packages/features/wardrobe/wardrobe';

import type { StackParamList } from '../navigation/routes';

export function WardrobeScreen(): ReactNode {
  const { t } = useTranslation();
  const itemType = useRoute<RouteProp<StackParamList, 'Wardrobe'>>().params?.itemType;
  return (
    <StackScreen title={t('wardrobe.title')} isScrollable={false}>
      <Wardrobe key={itemType} initialType={itemType} />
    </StackScreen>
  );
}

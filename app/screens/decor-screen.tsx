import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/packages/components/stack-screen';
import { DecorCatalog } from '@/packages/features/wardrobe/decor-catalog';

import type { StackParamList } from '../navigation/routes';

export function DecorScreen(): ReactNode {
  const { t } = useTranslation();
  const { itemType, plotId } = useRoute<RouteProp<StackParamList, 'Decor'>>().params ?? {};
  return (
    <StackScreen title={t('wardrobe.decorTitle')} isScrollable={false}>
      <DecorCatalog key={itemType} initialType={itemType} plotId={plotId} />
    </StackScreen>
  );
}

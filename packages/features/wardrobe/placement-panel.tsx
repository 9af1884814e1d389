import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGarden } from '@/packages/api/queries/garden';
import type { Item } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';

import { DetailPanel } from './detail-panel';

interface PlacementPanelProps {
  item: Item;
  onClose: () => void;
}

/** Offers to take an owned decor or seed item to the garden, where the user taps its plot. */
export function PlacementPanel({ item, onClose }: PlacementPanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: garden } = useGarden();

  const isSeed = item.type === 'seed';
  const plantMessage = garden && t('wardrobe.plantMessage', { plantingCost: garden.plantingCost });

  function openGarden(): void {
    navigation.navigate(
      'Tabs',
      { screen: 'Garden', params: { placeItemId: item.id } },
      { pop: true },
    );
  }

  return (
    <DetailPanel
      title={t(`items.names.${item.id}`)}
      message={isSeed ? plantMessage : t('wardrobe.placeMessage')}
      onClose={onClose}
    >
      <Button label={t(isSeed ? 'wardrobe.plant' : 'wardrobe.place')} onPress={openGarden} />
    </DetailPanel>
  );
}

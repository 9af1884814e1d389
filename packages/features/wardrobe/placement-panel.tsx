import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGarden, usePlaceItem } from '@/packages/api/queries/garden';
import type { Item } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';

import { DetailPanel } from './detail-panel';

interface PlacementPanelProps {
  item: Item;
  /** The plot that receives the item. Without it, the user taps one in the garden. */
  plotId: number | undefined;
  onClose: () => void;
}

/** Offers to put an owned decor or seed item in the garden. */
export function PlacementPanel({ item, plotId, onClose }: PlacementPanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactHeight();
  const { data: garden } = useGarden();
  const placeItem = usePlaceItem();
  const isSeed = item.type === 'seed';
  const isOutOfSeeds = isSeed && garden?.seedCount === 0;

  function describeCost(): string | undefined {
    if (!isSeed) return t('wardrobe.placeMessage');
    if (isOutOfSeeds) return t('errors.no_seeds');
    return garden && t('wardrobe.plantMessage', { plantingCost: garden.plantingCost });
  }

  function startPlacement(): void {
    if (plotId === undefined) {
      const params = { placeItemId: item.id };
      navigation.navigate('Tabs', { screen: 'Garden', params }, { pop: true });
    } else {
      placeItem.mutate({ itemId: item.id, plotId }, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <DetailPanel
      title={t(`items.names.${item.id}`)}
      message={describeCost()}
      isCompact={isCompact}
      onClose={onClose}
    >
      <Button
        size={isCompact ? 'compact' : 'regular'}
        label={t(isSeed ? 'wardrobe.plant' : 'wardrobe.place')}
        isLoading={placeItem.isPending}
        isDisabled={isOutOfSeeds}
        onPress={startPlacement}
      />
    </DetailPanel>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGarden } from '@/packages/api/queries/garden';
import { useItems } from '@/packages/api/queries/items';
import type { Item, ItemId, ItemType, Plot } from '@/packages/api/types';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';
import { ItemSprite } from '@/packages/sprites/item-sprite';
import { PLACEABLE_TYPES, type PlaceableType } from '@/packages/sprites/item-types';

import { DecorPreview } from './decor-preview';
import { ItemBrowser } from './item-browser';
import { ItemTile } from './item-tile';
import { LockedItemPanel } from './locked-item-panel';
import { PlacementPanel } from './placement-panel';

const DEFAULT_PREVIEW_ITEM_IDS: Record<PlaceableType, ItemId> = {
  decor: 'decor_bench',
  seed: 'seed_tulip',
};

function countPlotsWithItem(plots: Plot[], { id, plantKind }: Item): number {
  return plots.filter((plot) =>
    plantKind ? plot.plantKind === plantKind : plot.decorItemId === id,
  ).length;
}

interface DecorCatalogProps {
  initialType?: ItemType;
  /** The empty plot from which the user opened the catalog. */
  plotId?: number;
}

export function DecorCatalog({ initialType, plotId }: DecorCatalogProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const { data: garden } = useGarden();
  const { data: items } = useItems();
  const [type, setType] = useState<PlaceableType>(initialType === 'seed' ? 'seed' : 'decor');
  const [selectedItemId, setSelectedItemId] = useState<ItemId>();
  const selectedItem = items?.find((item) => item.id === selectedItemId);

  function clearSelection(): void {
    setSelectedItemId(undefined);
  }

  function selectType(nextType: PlaceableType): void {
    setType(nextType);
    clearSelection();
  }

  function renderTile(item: Item): ReactNode {
    const plotCount = countPlotsWithItem(garden?.plots ?? [], item);
    const isSelected = item.id === selectedItemId;
    return (
      <ItemTile
        item={item}
        status={
          plotCount > 0 && !item.isLocked ? t('wardrobe.gardenCount', { plotCount }) : undefined
        }
        isSelected={isSelected}
        onPress={() => setSelectedItemId(isSelected ? undefined : item.id)}
      >
        <ItemSprite itemId={item.id} />
      </ItemTile>
    );
  }

  // In a compact layout, the preview scrolls away with the grids.
  const preview = <DecorPreview itemId={selectedItemId ?? DEFAULT_PREVIEW_ITEM_IDS[type]} />;
  return (
    <>
      {!isCompact && <View className="px-5 py-1.5">{preview}</View>}
      <ItemBrowser
        types={PLACEABLE_TYPES}
        selectedType={type}
        onSelectType={selectType}
        selectedItemId={selectedItemId}
        header={isCompact && preview}
        renderTile={renderTile}
      />
      {selectedItem?.isLocked && <LockedItemPanel item={selectedItem} onClose={clearSelection} />}
      {selectedItem && !selectedItem.isLocked && (
        <PlacementPanel item={selectedItem} plotId={plotId} onClose={clearSelection} />
      )}
    </>
  );
}

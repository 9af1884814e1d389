import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGarden } from '@/packages/api/queries/garden';
import { useItems } from '@/packages/api/queries/items';
import type { Item, ItemId, ItemType, Plot } from '@/packages/api/types';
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

export function DecorCatalog({ initialType }: { initialType?: ItemType }): ReactNode {
  const { t } = useTranslation();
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
    return (
      <ItemTile
        item={item}
        status={
          plotCount > 0 && !item.isLocked ? t('wardrobe.gardenCount', { plotCount }) : undefined
        }
        isSelected={item.id === selectedItemId}
        onPress={() => setSelectedItemId(item.id)}
      >
        <ItemSprite itemId={item.id} />
      </ItemTile>
    );
  }

  const ItemPanel = selectedItem?.isLocked ? LockedItemPanel : PlacementPanel;
  return (
    <>
      <DecorPreview itemId={selectedItemId ?? DEFAULT_PREVIEW_ITEM_IDS[type]} />
      <ItemBrowser
        types={PLACEABLE_TYPES}
        selectedType={type}
        onSelectType={selectType}
        renderTile={renderTile}
      />
      {selectedItem && <ItemPanel item={selectedItem} onClose={clearSelection} />}
    </>
  );
}

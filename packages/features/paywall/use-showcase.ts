import { useState } from 'react';

import { itemTypeValues, type ItemId, type ItemType } from '@/packages/api/types';
import { hasItemType } from '@/packages/sprites/item-ids';

/** The item that the scene shows for each type. */
type ShowcaseItems = Partial<Record<ItemType, ItemId>> & Record<'decor' | 'seed', ItemId>;

const INITIAL_ITEMS: ShowcaseItems = {
  hat: 'hat_crown',
  outfit: 'outfit_cape',
  weapon: 'weapon_staff',
  decor: 'decor_telescope',
  seed: 'seed_crystal_bloom',
};

export interface Showcase {
  items: ShowcaseItems;
  initialItemId: ItemId | undefined;
  lastItemId: ItemId | undefined;
  changeCount: number;
  showItem: (itemId: ItemId) => void;
}

/** Lets the user try Pro items in the paywall's scene. Nothing is saved. */
export function useShowcase(initialItemId: ItemId | undefined): Showcase {
  const [shownItemIds, setShownItemIds] = useState(initialItemId ? [initialItemId] : []);
  const entries = shownItemIds.map((id) => [
    itemTypeValues.find((type) => hasItemType(id, type)),
    id,
  ]);

  return {
    items: { ...INITIAL_ITEMS, ...Object.fromEntries(entries) },
    initialItemId,
    lastItemId: shownItemIds.at(-1),
    changeCount: shownItemIds.length,
    showItem: (itemId) => setShownItemIds([...shownItemIds, itemId]),
  };
}

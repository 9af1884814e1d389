import { useState } from 'react';

import type { Item, ItemId, ItemType } from '@/packages/api/types';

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
  lastItemId: ItemId | undefined;
  changeCount: number;
  showItem: (item: Item) => void;
}

/** Lets the user try Pro items in the paywall's scene. Nothing is saved. */
export function useShowcase(): Showcase {
  const [tappedItems, setTappedItems] = useState<Item[]>([]);

  return {
    items: {
      ...INITIAL_ITEMS,
      ...Object.fromEntries(tappedItems.map(({ type, id }) => [type, id])),
    },
    lastItemId: tappedItems.at(-1)?.id,
    changeCount: tappedItems.length,
    showItem: (item) => setTappedItems([...tappedItems, item]),
  };
}

import type { ReactNode } from 'react';

import type { ItemId } from '@/packages/api/types';

import { getPlantKind, hasItemType } from './item-ids';
import { Sprite, type SpriteName } from './sprite';

function getItemSpriteName(itemId: ItemId): SpriteName {
  if (hasItemType(itemId, 'decor')) return `decor/${itemId}`;
  if (hasItemType(itemId, 'seed')) return `plant/${getPlantKind(itemId)}-4`;
  return `item/${itemId}`;
}

interface ItemSpriteProps {
  itemId: ItemId;
  scale?: number;
}

/** An item on its own. A seed appears as its full-grown plant. */
export function ItemSprite({ itemId, scale }: ItemSpriteProps): ReactNode {
  return <Sprite name={getItemSpriteName(itemId)} scale={scale} />;
}

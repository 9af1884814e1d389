import type { Item } from '@/packages/api/types';
import { isWearableType } from '@/packages/sprites/item-types';

export type ItemScreenName = 'Wardrobe' | 'Decor';

export function getItemScreenName({ type }: Item): ItemScreenName {
  return isWearableType(type) ? 'Wardrobe' : 'Decor';
}

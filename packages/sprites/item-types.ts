import type { ItemType } from '@/packages/api/types';

export const WEARABLE_TYPES = ['hat', 'outfit', 'weapon', 'eyes'] as const;
export const PLACEABLE_TYPES = ['decor', 'seed'] as const;

export type WearableType = (typeof WEARABLE_TYPES)[number];
export type PlaceableType = (typeof PLACEABLE_TYPES)[number];

export function isWearableType(type: ItemType | undefined): type is WearableType {
  return WEARABLE_TYPES.some((wearableType) => wearableType === type);
}

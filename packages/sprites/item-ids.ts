import type { ItemId, ItemType, PlantKind } from '@/packages/api/types';

type ItemIdOfType<Type extends ItemType> = Extract<ItemId, `${Type}_${string}`>;

/** Narrows `itemId` by its prefix, so that the type checker verifies sprite names built from it. */
export function hasItemType<Type extends ItemType>(
  itemId: ItemId | undefined,
  type: Type,
): itemId is ItemIdOfType<Type> {
  return itemId?.startsWith(`${type}_`) ?? false;
}

export function getPlantKind(seedItemId: `seed_${PlantKind}`): PlantKind {
  return seedItemId.slice('seed_'.length) as PlantKind;
}

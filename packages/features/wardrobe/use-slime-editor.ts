import { useState } from 'react';

import { useItems, useUpdateItem } from '@/packages/api/queries/items';
import { useUpdateUser, useUser } from '@/packages/api/queries/user';
import type { Item, ItemId, Slime } from '@/packages/api/types';

interface SlimeEditor {
  /** The saved slime, with the changes that are still being saved. */
  slime: Slime;
  /** The locked item that is being tried on. It is never saved. */
  trialItem: Item | undefined;
  changeCount: number;
  /** Puts the item on, or takes it off if it is on. A locked item is only tried on. */
  toggleItem: (item: Item) => void;
  endTrial: () => void;
  setColor: (color: number) => void;
}

export function useSlimeEditor(): SlimeEditor {
  const user = useUser();
  const { data: items } = useItems();
  const itemUpdate = useUpdateItem();
  const userUpdate = useUpdateUser();
  const [trialItemId, setTrialItemId] = useState<ItemId>();
  const [changeCount, setChangeCount] = useState(0);
  const trialItem = items?.find((item) => item.id === trialItemId && item.isLocked);

  let { slime } = user;
  if (itemUpdate.isPending) {
    const { id, type, equipped } = itemUpdate.variables;
    slime = { ...slime, [type]: equipped ? id : undefined };
  }
  if (userUpdate.isPending) {
    slime = { ...slime, color: userUpdate.variables.slimeColor ?? slime.color };
  }

  return {
    slime,
    trialItem,
    changeCount,
    toggleItem({ id, type, isLocked }) {
      setChangeCount(changeCount + 1);
      setTrialItemId(isLocked && id !== trialItemId ? id : undefined);
      const isWorn = Object.values(slime).includes(id);
      const isReplacedByTrial = isWorn && trialItem !== undefined;
      if (!isLocked && !isReplacedByTrial) itemUpdate.mutate({ id, type, equipped: !isWorn });
    },
    endTrial: () => setTrialItemId(undefined),
    setColor(slimeColor) {
      setChangeCount(changeCount + 1);
      userUpdate.mutate({ slimeColor });
    },
  };
}

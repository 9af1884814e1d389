import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useItems, useMarkItemsSeen } from '@/packages/api/queries/items';
import type { ItemId } from '@/packages/api/types';
import { isWearableType } from '@/packages/sprites/item-types';

import { UnlockBanner } from './unlock-banner';

const DISPLAY_DURATION_MS = 10_000;
/** Above the tab bar and the agent bar, and below the garden scene. */
const BOTTOM_OFFSET = 114;

/**
 * Announces every new item in one banner. Only dismissing it marks the items as seen, so after a
 * tap or the timeout they keep their "New" badges in the grids.
 */
export function UnlockAnnouncement(): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { data: items = [] } = useItems();
  const markItemsSeen = useMarkItemsSeen();
  const [announcedItemIds, setAnnouncedItemIds] = useState<ItemId[]>([]);

  const newItems = items.filter((item) => item.isNew && !announcedItemIds.includes(item.id));
  const newItemIds = newItems.map((item) => item.id);

  function hideBanner(): void {
    setAnnouncedItemIds([...announcedItemIds, ...newItemIds]);
  }

  function dismissBanner(): void {
    hideBanner();
    markItemsSeen.mutate(newItemIds);
  }

  function openFirstItem(): void {
    hideBanner();
    const itemType = newItems[0].type;
    navigation.navigate(isWearableType(itemType) ? 'Wardrobe' : 'Decor', { itemType });
  }

  const handleTimeout = useEffectEvent(hideBanner);
  useEffect(() => {
    if (newItems.length === 0) return;
    const timer = setTimeout(handleTimeout, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [newItems.length]);

  if (newItems.length === 0) return null;
  return (
    <Animated.View
      entering={FadeInDown}
      style={{ position: 'absolute', left: 12, right: 12, bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <UnlockBanner itemIds={newItemIds} onPress={openFirstItem} onDismiss={dismissBanner} />
    </Animated.View>
  );
}

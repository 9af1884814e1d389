import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import type { ItemId } from '@/packages/api/types';
import { useIsMotionReduced } from '@/packages/lib/reduced-motion';

const BOTTOM_MARGIN = 8;

interface SelectionRefs {
  scrollRef: RefObject<ScrollView | null>;
  selectedTileRef: RefObject<View | null>;
}

/** Scrolls the selected tile into view if the detail panel opens over it. */
export function useScrollToSelection(selectedItemId: ItemId | undefined): SelectionRefs {
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  const selectedTileRef = useRef<View>(null);

  useEffect(() => {
    const viewport = scrollRef.current?.getNativeScrollRef();
    const tile = selectedTileRef.current;
    if (!viewport || !tile) return;

    const overflow =
      tile.getBoundingClientRect().bottom + BOTTOM_MARGIN - viewport.getBoundingClientRect().bottom;
    if (overflow > 0) {
      scrollRef.current?.scrollTo({ y: viewport.scrollTop + overflow, animated: !isMotionReduced });
    }
  }, [selectedItemId, isMotionReduced]);

  return { scrollRef, selectedTileRef };
}

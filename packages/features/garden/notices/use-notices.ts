import { useState } from 'react';

import type { TickTrigger } from '@/packages/api/queries/garden';
import { useNewItems } from '@/packages/api/queries/items';
import type { Item, ItemId, TickResult, TickSummary } from '@/packages/api/types';

/** A shorter absence, such as a look at another tab, gets the highlight and no card. */
const MIN_AWAY_SECONDS = 10 * 60;

export type Notice =
  | { type: 'sprout'; level: number; plantCount: number }
  | { type: 'away'; summary: TickSummary }
  | { type: 'unlock'; items: Item[] };

interface NoticeQueue {
  notice: Notice | undefined;
  addNotices: (result: TickResult, trigger: TickTrigger) => void;
  closeNotice: () => void;
}

function createNotices({ garden, actions, summary }: TickResult, trigger: TickTrigger): Notice[] {
  const notices: Notice[] = [];
  if (garden.sproutLevel > summary.previousSproutLevel) {
    notices.push({ type: 'sprout', level: garden.sproutLevel, plantCount: garden.plantCount });
  }
  const wasAway = trigger === 'open' && summary.elapsedSeconds >= MIN_AWAY_SECONDS;
  if (wasAway && (summary.energyEarned > 0 || actions.length > 0)) {
    notices.push({ type: 'away', summary });
  }
  return notices;
}

/**
 * Queues the notices that ticks call for, and after them one for the newly unlocked items. A new
 * notice replaces an older one of its type.
 */
export function useNotices(): NoticeQueue {
  const [queue, setQueue] = useState<Notice[]>([]);
  const [announcedItemIds, setAnnouncedItemIds] = useState<ItemId[]>([]);
  const items = useNewItems().filter(({ id }) => !announcedItemIds.includes(id));
  const unlockNotice: Notice | undefined = items.length > 0 ? { type: 'unlock', items } : undefined;

  return {
    notice: queue.at(0) ?? unlockNotice,
    addNotices(result, trigger) {
      for (const notice of createNotices(result, trigger)) {
        setQueue((notices) => [...notices.filter(({ type }) => type !== notice.type), notice]);
      }
    },
    closeNotice() {
      if (queue.length > 0) setQueue(queue.slice(1));
      else setAnnouncedItemIds([...announcedItemIds, ...items.map(({ id }) => id)]);
    },
  };
}

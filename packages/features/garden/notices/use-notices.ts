import { useState } from 'react';

import type { TickTrigger } from '@/packages/api/queries/garden';
import type { TickResult, TickSummary } from '@/packages/api/types';

/** A shorter absence, such as a look at another tab, gets the highlight and no card. */
const MIN_AWAY_SECONDS = 10 * 60;

export type Notice =
  { type: 'sprout'; level: number; plantCount: number } | { type: 'away'; summary: TickSummary };

interface NoticeQueue {
  notice: Notice | undefined;
  addNotices: (result: TickResult, trigger: TickTrigger) => void;
  dismissNotice: () => void;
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

/** Queues the cards that ticks call for. A new card replaces an older one of its type. */
export function useNotices(): NoticeQueue {
  const [queue, setQueue] = useState<Notice[]>([]);
  return {
    notice: queue.at(0),
    addNotices(result, trigger) {
      for (const notice of createNotices(result, trigger)) {
        setQueue((notices) => [...notices.filter(({ type }) => type !== notice.type), notice]);
      }
    },
    dismissNotice: () => setQueue((notices) => notices.slice(1)),
  };
}

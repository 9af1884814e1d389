import { useEffect, useState } from 'react';

import { useIsOnline } from '@/packages/api/connection-status';
import { useMarkInboxRead } from '@/packages/api/queries/inbox';
import type { TeamMessage } from '@/packages/api/types';

/** Marks `messages` as read, and returns the ids of those that were unread since mounting. */
export function useNewMessageIds(messages: TeamMessage[]): Set<string> {
  const { mutate: markInboxRead } = useMarkInboxRead();
  const isOnline = useIsOnline();
  const [newIds, setNewIds] = useState(new Set<string>());
  const unreadIds = messages.filter(({ isRead }) => !isRead).map(({ id }) => id);
  const newestUnreadId = unreadIds.at(0);

  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  useEffect(() => {
    if (newestUnreadId && isOnline) markInboxRead();
  }, [newestUnreadId, isOnline, markInboxRead]);

  return newIds;
}

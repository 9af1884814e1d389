import { useState } from 'react';

import { useOutgoingMessages, type OutgoingMessage } from '@/packages/api/queries/team-messages';

/** Returns a lookup, by recipient, of the messages that are queued or were sent since mounting. */
export function useRecentMessages(): (toUserId: string) => OutgoingMessage[] {
  const [mountedAt] = useState(Date.now);
  const recentMessages = useOutgoingMessages().filter(
    ({ status, submittedAt }) =>
      status === 'pending' || (status === 'success' && submittedAt >= mountedAt),
  );
  return (toUserId) => recentMessages.filter((message) => message.toUserId === toUserId);
}

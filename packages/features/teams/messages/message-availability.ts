import type { OutgoingMessage } from '@/packages/api/queries/team-messages';
import type { ErrorCode, TeamMember, TeamMessageKind } from '@/packages/api/types';

export type Recipient = Pick<
  TeamMember,
  'userId' | 'displayName' | 'kudosErrorCode' | 'nudgeErrorCode'
>;

/** Why `kind` cannot be sent to `recipient`, given the `outgoingMessages` addressed to them. */
export function getUnavailableReason(
  kind: TeamMessageKind,
  recipient: Recipient,
  outgoingMessages: OutgoingMessage[],
): ErrorCode | undefined {
  if (kind === 'kudos') return recipient.kudosErrorCode;
  // The server does not know of a nudge that is still in the queue.
  const hasQueuedNudge = outgoingMessages.some(
    (message) => message.kind === 'nudge' && message.status === 'pending',
  );
  return hasQueuedNudge ? 'already_nudged' : recipient.nudgeErrorCode;
}

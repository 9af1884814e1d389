import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useSendTeamMessage, type OutgoingMessage } from '@/packages/api/queries/team-messages';
import type { ErrorCode, TeamMember, TeamMessageKind } from '@/packages/api/types';

export interface MessageOptions {
  kind: TeamMessageKind;
  teamId: string;
  recipient: Pick<TeamMember, 'userId' | 'displayName' | 'kudosErrorCode' | 'nudgeErrorCode'>;
  /** The recent messages addressed to `recipient`. */
  outgoingMessages: OutgoingMessage[];
}

interface MessageAction {
  /** Undefined when the message can be sent. */
  unavailableReason: string | undefined;
  isSent: boolean;
  sendMessage: () => void;
}

function getUnavailableCode({
  kind,
  recipient,
  outgoingMessages,
}: MessageOptions): ErrorCode | undefined {
  if (kind === 'kudos') return recipient.kudosErrorCode;
  // The server does not know of a nudge that is still in the queue.
  const hasQueuedNudge = outgoingMessages.some(
    (message) => message.kind === 'nudge' && message.status === 'pending',
  );
  return hasQueuedNudge ? 'already_nudged' : recipient.nudgeErrorCode;
}

/** The state and handler of a control that sends a kudos or nudge. */
export function useMessageAction(options: MessageOptions): MessageAction {
  const { kind, teamId, recipient, outgoingMessages } = options;
  const { userId: toUserId, displayName: toDisplayName } = recipient;
  const { t } = useTranslation();
  const { mutate } = useSendTeamMessage();
  const errorCode = getUnavailableCode(options);

  return {
    unavailableReason: errorCode && t(`errors.${errorCode}`),
    isSent:
      errorCode === 'already_nudged' || outgoingMessages.some((message) => message.kind === kind),
    sendMessage: () => mutate({ id: randomUUID(), kind, teamId, toUserId, toDisplayName }),
  };
}

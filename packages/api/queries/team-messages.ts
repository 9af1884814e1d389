import {
  useMutation,
  useMutationState,
  useQueryClient,
  type MutationStatus,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import {
  isTeamMessageMutation,
  TEAM_MESSAGE_MUTATION_KEY,
  type QueuedTeamMessage,
} from '../offline-queue';

export interface OutgoingMessage extends QueuedTeamMessage {
  status: MutationStatus;
  /** Whether it waits for the network or for a retry. */
  isDelayed: boolean;
  /** In epoch milliseconds. */
  submittedAt: number;
  error: Error | null;
}

export function useSendTeamMessage(): UseMutationResult<void, Error, QueuedTeamMessage> {
  return useMutation({ mutationKey: TEAM_MESSAGE_MUTATION_KEY });
}

/** The queued kudos and nudges, and those sent or rejected since the app started. */
export function useOutgoingMessages(): OutgoingMessage[] {
  return useMutationState({
    filters: { mutationKey: TEAM_MESSAGE_MUTATION_KEY },
    select: ({ state }) => ({
      ...(state.variables as QueuedTeamMessage),
      status: state.status,
      isDelayed: state.status === 'pending' && (state.isPaused || state.failureCount > 0),
      submittedAt: state.submittedAt,
      error: state.error,
    }),
  });
}

export function hasSameKindAndRecipient(
  first: QueuedTeamMessage,
  second: QueuedTeamMessage,
): boolean {
  return first.kind === second.kind && first.toUserId === second.toUserId;
}

/** Returns a function that removes the rejections with `message`'s kind and recipient. */
export function useDismissRejections(): (message: QueuedTeamMessage) => void {
  const cache = useQueryClient().getMutationCache();
  return (message) =>
    cache
      .findAll({ mutationKey: TEAM_MESSAGE_MUTATION_KEY, status: 'error' })
      .filter(({ state }) => hasSameKindAndRecipient(state.variables as QueuedTeamMessage, message))
      .forEach((mutation) => cache.remove(mutation));
}

/** Calls `listener` when the server accepts a message (`error` is null) or rejects it. */
export function useMessageSettledListener(
  listener: (message: QueuedTeamMessage, error: Error | null) => void,
): void {
  const cache = useQueryClient().getMutationCache();
  const onSettled = useEffectEvent(listener);

  useEffect(
    () =>
      cache.subscribe((event) => {
        if (event.type !== 'updated' || !isTeamMessageMutation(event.mutation)) return;
        const { variables, error } = event.mutation.state;
        if (['success', 'error'].includes(event.action.type)) onSettled(variables, error);
      }),
    [cache],
  );
}

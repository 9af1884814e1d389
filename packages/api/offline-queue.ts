import type { Mutation, QueryClient } from '@tanstack/react-query';

import { isTransientError } from './api-error';
import { unwrapResponse, type ApiClient } from './client';
import type { TeamMessageKind, TeamMessageRequest } from './types';

/** The stored form of a queued kudos or nudge. Later releases must still read it. */
export interface QueuedTeamMessage extends TeamMessageRequest {
  kind: TeamMessageKind;
  teamId: string;
  /** Names the recipient in a rejection, even after either user has left the team. */
  toDisplayName: string;
}

export const TEAM_MESSAGE_MUTATION_KEY = ['team-message'];

const PATHS = { kudos: '/teams/{id}/kudos', nudge: '/teams/{id}/nudges' } as const;

/** A restored mutation has only its key and variables, so its function is a default. */
export function registerQueuedMutations(queryClient: QueryClient, api: ApiClient): void {
  queryClient.setMutationDefaults(TEAM_MESSAGE_MUTATION_KEY, {
    meta: { suppressErrorToast: true },
    mutationFn: ({ kind, teamId, id, toUserId }: QueuedTeamMessage) =>
      unwrapResponse(
        api.POST(PATHS[kind], { params: { path: { id: teamId } }, body: { id, toUserId } }),
      ),
    networkMode: 'online',
    gcTime: Infinity,
    // Every attempt carries the same `id`, so the server counts the message once.
    retry: (_failureCount, error) => isTransientError(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['teams'] }),
  });
}

export function isTeamMessageMutation(mutation: Mutation): boolean {
  return mutation.options.mutationKey?.[0] === TEAM_MESSAGE_MUTATION_KEY[0];
}

/** Includes a message in flight or between retries, which react-query does not count as paused. */
export function isQueuedMutation(mutation: Mutation): boolean {
  return isTeamMessageMutation(mutation) && mutation.state.status === 'pending';
}

export function resumeQueuedMutations(queryClient: QueryClient): void {
  const mutations = queryClient.getMutationCache().findAll({ predicate: isQueuedMutation });
  void Promise.allSettled(mutations.map((mutation) => mutation.continue()));
}

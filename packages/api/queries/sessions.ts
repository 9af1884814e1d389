import type { UseQueryResult } from '@tanstack/react-query';

import { useClockValue } from '@/packages/lib/use-clock-value';

import { useApi } from '../auth-context';
import { unwrapResponse } from '../client';
import type { AgentSession, AgentSessionState } from '../types';
import { useApiQuery } from '../use-api-query';

/** How long after a state's expiry the request is sent, so that the server has passed it too. */
const REFETCH_MARGIN_MS = 1000;
/** How long an expired state stays visible while that request is under way. */
const EXPIRY_GRACE_MS = 30_000;
const CLOCK_RESOLUTION_MS = 30_000;

/** The session's state, with a finished turn told apart from a wait for permission. */
export type SessionStatus = AgentSessionState | 'turnFinished';

export function getSessionStatus({ state, reason }: AgentSession): SessionStatus {
  return state === 'waiting' && reason === 'turn_finished' ? 'turnFinished' : state;
}

function getCoarseTimeMs(): number {
  return Math.floor(Date.now() / CLOCK_RESOLUTION_MS) * CLOCK_RESOLUTION_MS;
}

function getStateLifetimeMs({ stateChangesInSeconds = Infinity }: AgentSession): number {
  return stateChangesInSeconds * 1000;
}

/** A session becomes idle or ended with no socket event, so the list is fetched again by then. */
function getRefetchIntervalMs(sessions: AgentSession[] = []): number | false {
  const lifetimeMs = Math.min(...sessions.map(getStateLifetimeMs));
  return Number.isFinite(lifetimeMs) && lifetimeMs + REFETCH_MARGIN_MS;
}

/** Waiting sessions first. Leaves out a cached session whose state has expired, as when offline. */
export function useAgentSessions(): UseQueryResult<AgentSession[]> {
  const api = useApi();
  const nowMs = useClockValue(getCoarseTimeMs);

  return useApiQuery({
    queryKey: ['sessions'],
    async queryFn() {
      const { sessions } = await unwrapResponse(api.GET('/sessions'));
      return { sessions, fetchedAtMs: Date.now() };
    },
    refetchInterval: (query) => getRefetchIntervalMs(query.state.data?.sessions),
    select: ({ sessions, fetchedAtMs }) =>
      sessions.filter(
        (session) => nowMs < fetchedAtMs + getStateLifetimeMs(session) + EXPIRY_GRACE_MS,
      ),
  });
}

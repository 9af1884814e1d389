import { getSessionStatus, useAgentSessions } from '@/packages/api/queries/sessions';

/** The number of sessions blocked on the user. A finished turn does not count. */
export function useWaitingCount(): number {
  const { data: sessions = [] } = useAgentSessions();
  return sessions.filter((session) => getSessionStatus(session) === 'waiting').length;
}

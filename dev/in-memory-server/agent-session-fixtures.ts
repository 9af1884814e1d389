import type { AgentSession } from '@/packages/api/types';

import { getTimestampMinutesAgo } from './timestamps';

export function createAgentSession(overrides: Partial<AgentSession> = {}): AgentSession {
  return {
    id: 'session-checkout',
    tool: 'claude_code',
    project: 'checkout-api',
    deviceName: 'MacBook Pro',
    state: 'active',
    startedAt: getTimestampMinutesAgo(95),
    lastEventAt: getTimestampMinutesAgo(2),
    activeMinutes: 72,
    stateChangesInSeconds: 480,
    ...overrides,
  };
}

export function createAgentSessions(): AgentSession[] {
  return [
    createAgentSession({ state: 'waiting', reason: 'permission' }),
    createAgentSession({
      id: 'session-design',
      tool: 'codex',
      project: 'design-system',
      activeMinutes: 38,
    }),
    createAgentSession({
      id: 'session-mobile',
      tool: 'cursor',
      project: 'mobile-app',
      state: 'idle',
      lastEventAt: getTimestampMinutesAgo(47),
      activeMinutes: 29,
    }),
    createAgentSession({
      id: 'session-migration',
      state: 'ended',
      startedAt: getTimestampMinutesAgo(320),
      lastEventAt: getTimestampMinutesAgo(250),
      activeMinutes: 47,
      stateChangesInSeconds: undefined,
    }),
  ];
}

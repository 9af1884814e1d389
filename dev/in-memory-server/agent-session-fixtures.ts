import { toolValues, type AgentSession } from '@/packages/api/types';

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

/** One session per project, cycling through every tool and every state. */
export function createParallelSessions(projects: string[]): AgentSession[] {
  const states: Partial<AgentSession>[] = [
    { state: 'waiting', reason: 'permission' },
    { state: 'waiting', reason: 'turn_finished' },
    ...Array(5).fill({ state: 'active' }),
    { state: 'idle' },
    { state: 'ended' },
    { state: 'ended' },
  ];
  return projects.map((project, index) =>
    createAgentSession({
      ...states[index % states.length],
      id: project,
      project,
      tool: toolValues[index % toolValues.length],
      deviceName: 'build-server-eu-west-1.internal.example',
      activeMinutes: Math.ceil(612 / (index + 1)),
    }),
  );
}

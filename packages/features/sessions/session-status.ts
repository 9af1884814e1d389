import { getSessionStatus, type SessionStatus } from '@/packages/api/queries/sessions';
import type { AgentSession } from '@/packages/api/types';
import type { AgentPose } from '@/packages/components/agent-avatar';
import type { IconName } from '@/packages/components/ui/icon';
import type { Tone } from '@/packages/components/ui/tone';

interface StatusStyle {
  tone: Tone;
  icon: IconName;
  pose: AgentPose;
}

export const STATUS_STYLES: Record<SessionStatus, StatusStyle> = {
  waiting: { tone: 'warning', icon: 'hand-left', pose: 'wave' },
  turnFinished: { tone: 'neutral', icon: 'chatbubble-ellipses', pose: 'walk' },
  active: { tone: 'success', icon: 'play', pose: 'work' },
  idle: { tone: 'neutral', icon: 'moon', pose: 'nap' },
  ended: { tone: 'neutral', icon: 'checkmark', pose: 'nap' },
};

const LIVE_STATUSES_BY_PRIORITY = ['waiting', 'turnFinished', 'active'] as const;

interface LiveSession {
  session: AgentSession;
  status: (typeof LIVE_STATUSES_BY_PRIORITY)[number];
}

export function isLiveSession({ state }: AgentSession): boolean {
  return state === 'active' || state === 'waiting';
}

/** The most urgent session comes first. */
export function listLiveSessions(sessions: AgentSession[]): LiveSession[] {
  return LIVE_STATUSES_BY_PRIORITY.flatMap((status) =>
    sessions
      .filter((session) => getSessionStatus(session) === status)
      .map((session) => ({ session, status })),
  );
}

import type { AgentSession } from '@/packages/api/types';

/** What the user tapped in the scene. The panel shows its details. */
export type Selection =
  { type: 'plot'; plotId: number } | { type: 'agent'; session: AgentSession } | { type: 'slime' };

import type { SkyPhase } from '@/packages/sprites/landscape';

const SKY_PHASES: SkyPhase[] = ['night', 'day', 'dusk', 'dawn'];

/** A team keeps one sky, selected by the last digit of its UUID, so that it is easy to recognize. */
export function getTeamSkyPhase(teamId: string): SkyPhase {
  return SKY_PHASES[parseInt(teamId.slice(-1), 16) % SKY_PHASES.length];
}

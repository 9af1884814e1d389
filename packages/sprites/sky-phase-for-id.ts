import type { SkyPhase } from './landscape';

const SKY_PHASES: SkyPhase[] = ['night', 'day', 'dusk', 'dawn'];

/** A team or user keeps one sky, selected by the last digit of `uuid`, and is easier to recognize. */
export function getSkyPhaseForId(uuid: string): SkyPhase {
  return SKY_PHASES[parseInt(uuid.slice(-1), 16) % SKY_PHASES.length];
}

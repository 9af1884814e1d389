import type { Weather } from '@/packages/api/types';
import type { SkyPhase } from '@/packages/sprites/landscape';

export type Lighting = SkyPhase | 'overcast';

/** `ground` covers the sky and the scenery. `plots` is fainter, so that plants stay vivid. */
export const LIGHTING_TINTS: Record<Lighting, { ground?: string; plots?: string }> = {
  dawn: { ground: '#ff8f8f24' },
  day: {},
  overcast: { ground: '#2c3e661f' },
  dusk: { ground: '#b8281c21', plots: '#ff7a2e0d' },
  night: { ground: '#002c9063', plots: '#000c3821' },
};

export function getSkyPhase(hour: number): SkyPhase {
  if (hour < 5 || hour >= 20) return 'night';
  if (hour < 8) return 'dawn';
  return hour < 17 ? 'day' : 'dusk';
}

export function getLighting(phase: SkyPhase, weather: Weather): Lighting {
  return phase === 'day' && weather === 'rain' ? 'overcast' : phase;
}

export function isAfterSunset(lighting: Lighting): boolean {
  return lighting === 'dusk' || lighting === 'night';
}

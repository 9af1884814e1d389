import { PARTICLE_TILE_SIZE } from '@/packages/sprites/garden-layout';

import { createRandom, pickElement, pickInteger, type Ramp, Raster, type SpriteSet } from '../lib';
import { drawGrid, RAMPS } from '../palette';

interface ParticleSource {
  count: number;
  ramp: Ramp;
  grids: string[];
}

const { blossom, maple, snow, water } = RAMPS;
const RAIN = { ...water, base: '#58b4e6a0', light: '#c9eeff90', highlight: '#e6fbff60' };

const PARTICLES: Record<string, ParticleSource> = {
  rain: { count: 30, ramp: RAIN, grids: ['e d d c', 'e d c'] },
  snow: { count: 30, ramp: snow, grids: ['e', 'e b', 'ee eb'] },
  petals: { count: 5, ramp: blossom, grids: ['ed .c', '.d dc', 'dc'] },
  leaves: { count: 4, ramp: maple, grids: ['.dc dcb b..', 'ed. .cb', 'cb'] },
};

/** A square that tiles without a seam: the scene scrolls it instead of moving single particles. */
function drawParticleTile({ count, ramp, grids }: ParticleSource): Raster {
  const tile = new Raster(PARTICLE_TILE_SIZE, PARTICLE_TILE_SIZE);
  const random = createRandom(count);
  for (let index = 0; index < count; index++) {
    const particle = drawGrid(pickElement(random, grids), ramp);
    const top = Math.floor((index / count) * (PARTICLE_TILE_SIZE - particle.height));
    tile.drawRaster(particle, pickInteger(random, 0, PARTICLE_TILE_SIZE - particle.width), top);
  }
  return tile;
}

export const particleSprites: SpriteSet = Object.fromEntries(
  Object.entries(PARTICLES).map(([name, source]) => [
    `particles/${name}`,
    drawParticleTile(source),
  ]),
);

import type { EnergySource } from '@/packages/api/types';
import type { SpriteName } from '@/packages/sprites/sprite';

export const ENERGY_SOURCE_SPRITES: Record<EnergySource['kind'], SpriteName> = {
  minutes: 'glyph/clock',
  commits: 'glyph/commit',
  tests: 'glyph/check',
  edits: 'glyph/file',
};

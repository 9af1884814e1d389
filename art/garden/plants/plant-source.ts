import type { Ramp } from '../../lib';

import type { SeedlingType } from './early-stages';

export interface PlantSource {
  /** Selects the grid of stage 1. */
  seedlingType: SeedlingType;
  primary: Ramp;
  secondary?: Ramp;
  /** A rigid plant does not sway. */
  isRigid?: boolean;
  /** The 3 x 4 grid on the marker that identifies the kind in stages 0 and 1. */
  emblem: string;
  /** The grid of stage 2. */
  young: string;
  /** The grid of stage 3. */
  budding: string;
  /** The grid of stage 4. */
  mature: string;
}

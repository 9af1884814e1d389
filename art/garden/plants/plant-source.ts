import type { Ramp } from '../../lib';

import type { FoliageType } from './early-stages';

export interface PlantSource {
  /** Selects the grids of stages 1 and 2. */
  foliageType: FoliageType;
  primary: Ramp;
  secondary?: Ramp;
  /** A rigid plant does not sway. */
  isRigid?: boolean;
  /** The grid of stage 3. */
  budding: string;
  /** The grid of stage 4. */
  mature: string;
}

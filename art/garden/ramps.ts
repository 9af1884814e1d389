import { createRamp, type Ramp } from '../lib';
import { RAMPS } from '../palette';

/** The shared palette, and the materials that only the garden has. */
export const GARDEN_RAMPS = {
  scarlet: createRamp('#661a30', '#b82a3c', '#ee4848', '#ff7f68', '#ffd0b8'),
  crimson: createRamp('#521434', '#9c1c4a', '#d92f5c', '#f7627e', '#ffb3bd'),
  magenta: createRamp('#5e1f66', '#b23aa6', '#e066cf', '#f79fe4', '#ffe0f8'),
  cream: createRamp('#6b4638', '#c9a582', '#e8d0a9', '#fbeed2', '#fffaf0'),
  soil: createRamp('#3a2429', '#4f322f', '#664235', '#7f563e', '#9c7050'),
  straw: createRamp('#6a4522', '#b98534', '#e0b04a', '#f3d372', '#fdeeaa'),
  slate: createRamp('#232c4d', '#38507a', '#4f739e', '#729bc0', '#a9cbe0'),
  patina: createRamp('#173c45', '#26666a', '#3a8f85', '#62b79f', '#a4dec0'),
  ...RAMPS,
} satisfies Record<string, Ramp>;

import { Raster } from '../lib';

// Every layer of the slime has the same frame, so the app stacks them without offsets.
const FRAME_WIDTH = 33;
const FRAME_HEIGHT = 32;

export const CENTER_X = 16;
export const BODY_TOP = 15;
export const BODY_BOTTOM = 31;
export const HAND_X = 28;

export function createFrame(): Raster {
  return new Raster(FRAME_WIDTH, FRAME_HEIGHT);
}

/** Returns a frame that holds `raster`, centered on `centerX` with its last row above `bottom`. */
export function createLayer(raster: Raster, bottom: number, centerX = CENTER_X): Raster {
  return createFrame().drawAnchored(raster, centerX, bottom);
}

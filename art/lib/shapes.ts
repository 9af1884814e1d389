import type { Color, Ramp } from './color';
import type { Random } from './random';
import { Raster } from './raster';

export interface Point {
  x: number;
  y: number;
}

/** An integer center lies between pixels and gives an even size; a center at n + 0.5 an odd one. */
export interface Ellipse extends Point {
  radiusX: number;
  radiusY: number;
}

const GROUND_SHADOW_COLOR = '#14324638';
/** Unit vector toward the light, which is at the top left in every sprite. */
const LIGHT_DIRECTION: Point = { x: -0.5, y: -0.85 };
const TEXTURE_AMPLITUDE = 0.3;

/** Calls `visit` with each pixel inside `ellipse` and its offset from the center, in radii. */
export function forEachEllipsePixel(
  ellipse: Ellipse,
  visit: (pixel: Point, offset: Point) => void,
): void {
  const { radiusX, radiusY } = ellipse;
  for (let y = Math.floor(ellipse.y - radiusY); y < ellipse.y + radiusY; y++) {
    for (let x = Math.floor(ellipse.x - radiusX); x < ellipse.x + radiusX; x++) {
      const offset = { x: (x + 0.5 - ellipse.x) / radiusX, y: (y + 0.5 - ellipse.y) / radiusY };
      if (offset.x ** 2 + offset.y ** 2 <= 1) visit({ x, y }, offset);
    }
  }
}

export function fillEllipse(raster: Raster, ellipse: Ellipse, color: Color): void {
  forEachEllipsePixel(ellipse, ({ x, y }) => raster.setPixel(x, y, color));
}

/** Draws the translucent shadow that goes under everything that stands. Draw it first. */
export function drawGroundShadow(raster: Raster, ellipse: Ellipse): void {
  fillEllipse(raster, ellipse, GROUND_SHADOW_COLOR);
}

/** Returns the tone for `brightness`, from -1 (facing away from the light) to 1 (facing it). */
export function selectTone(ramp: Ramp, brightness: number): Color {
  if (brightness > 0.8) return ramp.highlight;
  if (brightness > 0.3) return ramp.light;
  if (brightness > -0.35) return ramp.base;
  return ramp.shadow;
}

export interface BlobOptions {
  /** Roughens the tone boundaries, as in foliage. Without it the blob is smooth. */
  random?: Random;
  /** Added to every pixel's brightness: negative for a blob in the shade. */
  brightnessOffset?: number;
}

/** Draws an ellipse shaded as a lit sphere, without an outline. */
export function drawShadedBlob(
  raster: Raster,
  ellipse: Ellipse,
  ramp: Ramp,
  { random, brightnessOffset = 0 }: BlobOptions = {},
): void {
  forEachEllipsePixel(ellipse, ({ x, y }, offset) => {
    const noise = random ? (random() - 0.5) * TEXTURE_AMPLITUDE : 0;
    const brightness = offset.x * LIGHT_DIRECTION.x + offset.y * LIGHT_DIRECTION.y;
    raster.setPixel(x, y, selectTone(ramp, brightness + brightnessOffset + noise));
  });
}

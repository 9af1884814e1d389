/** A `#rrggbb` or `#rrggbbaa` string. */
export type Color = string;

/** Red, green, blue and alpha, each 0-255. */
type Rgba = readonly [number, number, number, number];

/** Five tones of one material, darkest first. Shadows shift toward blue, highlights toward yellow. */
export interface Ramp {
  readonly outline: Color;
  readonly shadow: Color;
  readonly base: Color;
  readonly light: Color;
  readonly highlight: Color;
}

const MAX_CHANNEL = 255;

const COLOR_PATTERN = /^#([0-9a-f]{6}|[0-9a-f]{8})$/i;

export function createRamp(
  outline: Color,
  shadow: Color,
  base: Color,
  light: Color,
  highlight: Color,
): Ramp {
  return { outline, shadow, base, light, highlight };
}

export function parseColor(color: Color): Rgba {
  if (!COLOR_PATTERN.test(color)) {
    throw new Error(`invalid color "${color}": expected #rrggbb or #rrggbbaa`);
  }
  const digits = color.slice(1).padEnd(8, 'f');
  const readChannel = (index: number): number =>
    parseInt(digits.slice(index * 2, index * 2 + 2), 16);
  return [readChannel(0), readChannel(1), readChannel(2), readChannel(3)];
}

/** Returns `#rrggbb` for an opaque color and `#rrggbbaa` otherwise. */
function formatColor(rgba: Rgba): Color {
  const digits = rgba.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('');
  return `#${digits.replace(/ff$/, '')}`;
}

/** Returns `color` with its alpha set to `opacity` (0-1). */
export function applyOpacity(color: Color, opacity: number): Color {
  const [red, green, blue] = parseColor(color);
  return formatColor([red, green, blue, opacity * MAX_CHANNEL]);
}

/** Moves `color` toward `target` by `ratio` (0-1) and keeps the alpha of `color`. */
export function mixColors(color: Color, target: Color, ratio: number): Color {
  const from = parseColor(color);
  const to = parseColor(target);
  const mixChannel = (index: 0 | 1 | 2): number => from[index] + (to[index] - from[index]) * ratio;
  return formatColor([mixChannel(0), mixChannel(1), mixChannel(2), from[3]]);
}

/** Returns `color` as it looks under `light`, and keeps its alpha. */
export function multiplyColors(color: Color, light: Color): Color {
  const rgba = parseColor(color);
  const lightRgba = parseColor(light);
  const multiplyChannel = (index: 0 | 1 | 2): number =>
    (rgba[index] * lightRgba[index]) / MAX_CHANNEL;
  return formatColor([multiplyChannel(0), multiplyChannel(1), multiplyChannel(2), rgba[3]]);
}

/** Source-over alpha compositing. */
export function compositeColors(foreground: Color, background: Color): Color {
  const foregroundOpacity = parseColor(foreground)[3] / MAX_CHANNEL;
  const backgroundOpacity = parseColor(background)[3] / MAX_CHANNEL;
  const opacity = foregroundOpacity + backgroundOpacity * (1 - foregroundOpacity);
  if (opacity === 0) return background;
  return applyOpacity(mixColors(background, foreground, foregroundOpacity / opacity), opacity);
}

export function isOpaque(color: Color): boolean {
  return color.length === '#rrggbb'.length;
}

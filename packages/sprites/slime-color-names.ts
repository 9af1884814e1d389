/** By the API's color index. */
export const SLIME_COLOR_NAMES = [
  'green',
  'teal',
  'blue',
  'indigo',
  'purple',
  'pink',
  'red',
  'orange',
  'yellow',
  'white',
] as const;

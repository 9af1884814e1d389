/** Each sky's zenith, middle and horizon colors, before the scene's tint. */
export const SKY_COLORS = {
  dawn: ['#9fb0ee', '#f3bfd6', '#ffeab8'],
  day: ['#6fc0f5', '#a2dbfa', '#e2f6f8'],
  overcast: ['#8fa8c8', '#b2c5db', '#dae4ec'],
  dusk: ['#a58ae0', '#ff9f8e', '#ffe29a'],
  night: ['#1e2058', '#35428c', '#7f8bd0'],
} as const;

export type SkyName = keyof typeof SKY_COLORS;

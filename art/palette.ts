import { createRamp, createRampLegend, type Legend, parseGrid, type Ramp, Raster } from './lib';

export const RAMPS = {
  leaf: createRamp('#1d4a3c', '#2e7a4b', '#4ea851', '#83cf5c', '#c6ee86'),
  deepLeaf: createRamp('#153c3a', '#1f6247', '#2f8a4c', '#55b352', '#97d96a'),
  pine: createRamp('#12343b', '#1c5450', '#2a7562', '#46997a', '#7cc494'),
  blossom: createRamp('#7a3560', '#c9618f', '#f08fb2', '#ffbdd0', '#fff0f2'),
  maple: createRamp('#6b2230', '#b33f30', '#e56f2e', '#f7a23c', '#ffd979'),
  gold: createRamp('#6e4a1c', '#bd8420', '#ebb62d', '#fadb4e', '#fff5a8'),
  wood: createRamp('#452a2a', '#74452f', '#a3683c', '#cc9455', '#ecc384'),
  stone: createRamp('#454a66', '#737d99', '#a0abc0', '#c9d1de', '#eef2f7'),
  water: createRamp('#27548f', '#3a86c8', '#58b4e6', '#93dcf5', '#e6fbff'),
  brick: createRamp('#5d2338', '#9c3a42', '#cf574b', '#ec8062', '#f9b08a'),
  snow: createRamp('#56679c', '#aebde2', '#d9e4f7', '#f1f7ff', '#ffffff'),
  charcoal: createRamp('#1c1830', '#2f2b4a', '#454265', '#626184', '#8e90ae'),
  scarlet: createRamp('#661a30', '#b82a3c', '#ee4848', '#ff7f68', '#ffd0b8'),
  crimson: createRamp('#521434', '#9c1c4a', '#d92f5c', '#f7627e', '#ffb3bd'),
  magenta: createRamp('#5e1f66', '#b23aa6', '#e066cf', '#f79fe4', '#ffe0f8'),
  cream: createRamp('#6b4638', '#c9a582', '#e8d0a9', '#fbeed2', '#fffaf0'),
  soil: createRamp('#3a2429', '#4f322f', '#664235', '#7f563e', '#9c7050'),
  straw: createRamp('#6a4522', '#b98534', '#e0b04a', '#f3d372', '#fdeeaa'),
  slate: createRamp('#232c4d', '#38507a', '#4f739e', '#729bc0', '#a9cbe0'),
  patina: createRamp('#173c45', '#26666a', '#3a8f85', '#62b79f', '#a4dec0'),

  // The slime's ten colors.
  green: createRamp('#1d5a48', '#3aa56b', '#63d381', '#9cee9e', '#effff0'),
  teal: createRamp('#17535f', '#279fa0', '#45cfc0', '#8df0d9', '#ecfffa'),
  blue: createRamp('#23457f', '#3f86d4', '#66b4f5', '#a3dcff', '#f0fbff'),
  indigo: createRamp('#352f80', '#5f5bd0', '#868af5', '#b7bfff', '#f2f4ff'),
  purple: createRamp('#552a78', '#9555c9', '#bf84ee', '#e0b6ff', '#fbf2ff'),
  pink: createRamp('#7a2a5a', '#d75a96', '#fa8cb8', '#ffbfd6', '#fff3f7'),
  red: createRamp('#701f35', '#c93f4c', '#f26a62', '#ffa38c', '#fff1e8'),
  orange: createRamp('#77361f', '#d9742b', '#faa13f', '#ffcd78', '#fff7e0'),
  yellow: createRamp('#6f5316', '#d1a521', '#f7d640', '#fff08a', '#fffde8'),
  white: createRamp('#474f6b', '#97a3bd', '#d2dae8', '#eef2f9', '#ffffff'),
} satisfies Record<string, Ramp>;

export const COLORS = {
  ink: '#2b2440',
  white: '#ffffff',
  blush: '#ff9db0',
  skin: '#ffd9b3',
  skinShadow: '#eab088',
};

/** The characters that mean the same in every grid. Each ramp runs from outline to highlight. */
export const BASE_LEGEND: Legend = {
  ...createRampLegend('01234', RAMPS.leaf),
  ...createRampLegend('56789', RAMPS.wood),
  ...createRampLegend('mnoON', RAMPS.stone),
  ...createRampLegend('UuvVW', RAMPS.water),
  ...createRampLegend('ZzgyY', RAMPS.gold),
  k: COLORS.ink,
  w: COLORS.white,
  p: COLORS.blush,
  s: COLORS.skin,
  S: COLORS.skinShadow,
};

/** Parses `grid` with the base legend, `a`-`e` as `primary` and `A`-`E` as `secondary`. */
export function drawGrid(grid: string, primary?: Ramp, secondary?: Ramp): Raster {
  return parseGrid(grid, {
    ...BASE_LEGEND,
    ...(primary && createRampLegend('abcde', primary)),
    ...(secondary && createRampLegend('ABCDE', secondary)),
  });
}

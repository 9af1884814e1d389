import type { Season } from '@/packages/api/types';

import type { Color } from '../lib';
import { COLORS, RAMPS } from '../palette';

export interface SkyPalette {
  /** From the zenith down to the horizon. */
  bands: Color[];
  cloud: { light: Color; shadow: Color };
  /** Multiplies the colors of the land. */
  ambientLight: Color;
  starCount: number;
}

export const SKY_PALETTES = {
  dawn: {
    bands: ['#9db4ee', '#bcbdf0', '#e2c4e6', '#fdd0cf', '#ffe8c4'],
    cloud: { light: '#fff6ee', shadow: '#fbd5d9' },
    ambientLight: '#ffeeee',
    starCount: 0,
  },
  day: {
    bands: ['#7cc4f5', '#8fd0f7', '#a6dcf9', '#bfe8fa', '#dcf4f7'],
    cloud: { light: COLORS.white, shadow: '#dcedfb' },
    ambientLight: COLORS.white,
    starCount: 0,
  },
  dusk: {
    bands: ['#7f61b0', '#c47fab', '#f29a8f', '#fab98c', '#ffdca3'],
    cloud: { light: '#ffe3c7', shadow: '#f5ab9e' },
    ambientLight: '#fad2cc',
    starCount: 0,
  },
  night: {
    bands: ['#161c48', '#1c2455', '#283472', '#39498c', '#5568a8'],
    cloud: { light: '#5a6aa8', shadow: '#45548f' },
    ambientLight: '#8296dc',
    starCount: 60,
  },
} satisfies Record<string, SkyPalette>;

/** Only the garden has weather, so there are no land sprites in this light. */
export const OVERCAST_SKY_PALETTE: SkyPalette = {
  bands: ['#8fa8c8', '#a0b6d2', '#b2c5db', '#c6d5e4', '#dae4ec'],
  cloud: { light: '#eef2f7', shadow: '#c9d1de' },
  ambientLight: COLORS.white,
  starCount: 0,
};

export interface TerrainPalette {
  mountain: { light: Color; shadow: Color };
  hill: Color;
  treeLine: Color;
  ground: { shadow: Color; base: Color; light: Color };
  /** Flowers, fallen leaves or glints of snow. */
  specks: Color[];
}

export const TERRAIN_PALETTES: Record<Season, TerrainPalette> = {
  spring: {
    mountain: { light: '#aedcd0', shadow: '#98cdc8' },
    hill: '#84cb92',
    treeLine: '#5fae80',
    ground: { shadow: '#74bd5f', base: '#8ed06b', light: '#9dd975' },
    specks: [COLORS.white, RAMPS.blossom.light, RAMPS.yellow.light],
  },
  summer: {
    mountain: { light: '#93c9cf', shadow: '#7db5c6' },
    hill: '#62b783',
    treeLine: '#3f966f',
    ground: { shadow: '#5cb35a', base: '#7ac864', light: '#8ad26c' },
    specks: [RAMPS.yellow.base, COLORS.white, RAMPS.red.base],
  },
  autumn: {
    mountain: { light: '#dfbfae', shadow: '#c9a8a6' },
    hill: '#d9a866',
    treeLine: '#bf7c4c',
    ground: { shadow: '#aeaa4c', base: '#c8c05e', light: '#d4cb6c' },
    specks: [RAMPS.maple.base, RAMPS.maple.light, RAMPS.brick.base],
  },
  winter: {
    mountain: { light: '#eef5ff', shadow: '#b3c6ec' },
    hill: '#cfddf5',
    treeLine: '#7ea4c0',
    ground: { shadow: '#c6d5f0', base: '#e6eefb', light: '#f5f9ff' },
    specks: [COLORS.white, RAMPS.water.light],
  },
};

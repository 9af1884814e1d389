import type { Season } from '@/packages/api/types';

import { type Color, createRamp, type Ramp } from '../lib';
import { RAMPS } from '../palette';

export interface SeasonPalette {
  hasSnow: boolean;
  ground: Ramp;
  path: Ramp;
  water: Ramp;
  hedge: Ramp;
  /** The first ramp is for an area's most prominent tree. */
  canopies: [Ramp, Ramp, Ramp];
  /** Wildflowers, and the blossoms or berries on bushes. */
  flowerColors: Color[];
  horizon: { rock: Color; hill: Color; treeLine: Color };
}

const { blossom, deepLeaf, gold, leaf, maple, water } = RAMPS;
const SAND = createRamp('#9a744c', '#cfa66c', '#e8c98c', '#f3dca6', '#fbefc8');
const SNOWY_FOLIAGE = createRamp('#1b3d4d', '#235e5c', '#35826d', '#d9e8f7', '#ffffff');
const FROSTED_FOLIAGE = createRamp('#5567a3', '#93a8dc', '#bfd0f2', '#e6effd', '#ffffff');

export const SEASON_PALETTES: Record<Season, SeasonPalette> = {
  spring: {
    hasSnow: false,
    ground: createRamp('#57a556', '#7cc463', '#8ed06b', '#9dd975', '#bdea8c'),
    path: SAND,
    water,
    hedge: leaf,
    canopies: [blossom, leaf, deepLeaf],
    flowerColors: ['#ffffff', '#ffbdd0', '#fff08a', '#f08fb2'],
    horizon: { rock: '#8db4dc', hill: '#98d2ae', treeLine: '#69b786' },
  },
  summer: {
    hasSnow: false,
    ground: createRamp('#388c4e', '#58b056', '#68bd59', '#78c85f', '#a2de74'),
    path: SAND,
    water,
    hedge: deepLeaf,
    canopies: [leaf, deepLeaf, deepLeaf],
    flowerColors: ['#ffffff', '#ffd84a', '#ff7f68', '#a3dcff'],
    horizon: { rock: '#78a8d4', hill: '#74bd9c', treeLine: '#459c70' },
  },
  autumn: {
    hasSnow: false,
    ground: createRamp('#66923f', '#8cb54c', '#9ec353', '#b1cb5c', '#dfdf80'),
    path: createRamp('#8f6544', '#c79a66', '#e6c48e', '#f0d6a4', '#faeac4'),
    water,
    hedge: createRamp('#35402c', '#566b35', '#7f913c', '#b0b64c', '#e3d873'),
    canopies: [maple, gold, createRamp('#531a33', '#922a3a', '#c8443c', '#ea7446', '#fbb069')],
    flowerColors: ['#e56f2e', '#f7a23c', '#c8443c', '#ffd979'],
    horizon: { rock: '#a39fcb', hill: '#d8b184', treeLine: '#bd834f' },
  },
  winter: {
    hasSnow: true,
    ground: createRamp('#a9bbe3', '#d5e1f6', '#e6eefb', '#f1f6fe', '#ffffff'),
    path: createRamp('#8b87a6', '#b3abbd', '#cfc5cb', '#ded6d8', '#f4f1f2'),
    water: createRamp('#4f74ad', '#86b8e4', '#abd8f2', '#cdecfa', '#f4fdff'),
    hedge: SNOWY_FOLIAGE,
    canopies: [FROSTED_FOLIAGE, SNOWY_FOLIAGE, SNOWY_FOLIAGE],
    flowerColors: ['#ee4848', '#d92f5c'],
    horizon: { rock: '#93aade', hill: '#dbe6f8', treeLine: '#86a5c4' },
  },
};

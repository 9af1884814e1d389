import type { Season, TreeSpecies } from '@/packages/api/types';

import { type Color, createRamp, type Ramp } from '../lib';
import { RAMPS } from '../palette';

import {
  type CanopyRenderer,
  createClusterRenderer,
  drawCypress,
  drawPine,
  drawWillow,
} from './canopies';

const LIME = createRamp('#2f5a2e', '#5c9c3e', '#8fcb4a', '#bfe868', '#effab0');
const CHARTREUSE = createRamp('#55561f', '#9aa332', '#cdd245', '#ecec6c', '#fffcc0');
const JADE = createRamp('#1b4d4a', '#348a6c', '#5ab884', '#8fdca0', '#d2f7c4');
const CRIMSON = createRamp('#561c38', '#962c48', '#cf4650', '#f07862', '#ffb592');
const RUSSET = createRamp('#4f2c26', '#8f5230', '#c27d38', '#e3a94e', '#f7d684');
const CORAL = createRamp('#73293f', '#c4525a', '#f08070', '#ffb08f', '#ffe0bd');
const FROST = createRamp('#35507f', '#5f8fc4', '#8fbfe6', '#bfe2f7', '#f4fbff');
const BIRCH_BARK = createRamp('#454a66', '#b8bccf', '#ffffff', '#ffffff', '#ffffff');

export interface SpeciesDesign {
  drawCanopy: CanopyRenderer;
  foliage: Record<Season, Ramp>;
  /** The color of the fruit or blossom that dots the canopy. */
  accents?: Partial<Record<Season, Color>>;
  /** Defaults to wood. */
  bark?: Ramp;
}

export const SPECIES_DESIGNS: Record<TreeSpecies, SpeciesDesign> = {
  oak: {
    drawCanopy: createClusterRenderer([
      { x: 0.5, y: 0.29, radius: 0.29 },
      { x: 0.23, y: 0.47, radius: 0.24 },
      { x: 0.77, y: 0.48, radius: 0.24 },
      { x: 0.7, y: 0.72, radius: 0.24 },
      { x: 0.28, y: 0.73, radius: 0.23 },
      { x: 0.5, y: 0.6, radius: 0.24 },
    ]),
    foliage: { spring: RAMPS.leaf, summer: RAMPS.deepLeaf, autumn: RUSSET, winter: RAMPS.deepLeaf },
  },
  pine: {
    drawCanopy: drawPine,
    foliage: { spring: RAMPS.pine, summer: RAMPS.pine, autumn: RAMPS.pine, winter: RAMPS.pine },
  },
  cherry: {
    drawCanopy: createClusterRenderer([
      { x: 0.66, y: 0.37, radius: 0.22 },
      { x: 0.35, y: 0.33, radius: 0.23 },
      { x: 0.5, y: 0.55, radius: 0.24 },
      { x: 0.8, y: 0.67, radius: 0.22 },
      { x: 0.2, y: 0.63, radius: 0.22 },
    ]),
    foliage: { spring: RAMPS.blossom, summer: RAMPS.leaf, autumn: CORAL, winter: RAMPS.blossom },
    accents: { spring: RAMPS.blossom.highlight, summer: CRIMSON.base },
  },
  maple: {
    drawCanopy: createClusterRenderer([
      { x: 0.5, y: 0.24, radius: 0.24 },
      { x: 0.7, y: 0.44, radius: 0.2 },
      { x: 0.3, y: 0.44, radius: 0.2 },
      { x: 0.81, y: 0.73, radius: 0.2 },
      { x: 0.19, y: 0.73, radius: 0.2 },
      { x: 0.5, y: 0.72, radius: 0.2 },
      { x: 0.48, y: 0.5, radius: 0.22 },
    ]),
    foliage: { spring: CRIMSON, summer: CRIMSON, autumn: RAMPS.maple, winter: CRIMSON },
  },
  birch: {
    drawCanopy: createClusterRenderer([
      { x: 0.5, y: 0.2, radius: 0.21 },
      { x: 0.66, y: 0.42, radius: 0.21 },
      { x: 0.33, y: 0.5, radius: 0.22 },
      { x: 0.6, y: 0.64, radius: 0.19 },
    ]),
    foliage: { spring: LIME, summer: LIME, autumn: RAMPS.orange, winter: FROST },
    bark: BIRCH_BARK,
  },
  ginkgo: {
    drawCanopy: createClusterRenderer([
      { x: 0.5, y: 0.7, radius: 0.2 },
      { x: 0.66, y: 0.54, radius: 0.2 },
      { x: 0.34, y: 0.54, radius: 0.2 },
      { x: 0.8, y: 0.34, radius: 0.2 },
      { x: 0.2, y: 0.34, radius: 0.2 },
      { x: 0.62, y: 0.2, radius: 0.2 },
      { x: 0.38, y: 0.2, radius: 0.2 },
      { x: 0.5, y: 0.42, radius: 0.2 },
    ]),
    foliage: { spring: CHARTREUSE, summer: CHARTREUSE, autumn: RAMPS.gold, winter: RAMPS.gold },
  },
  willow: {
    drawCanopy: drawWillow,
    foliage: { spring: JADE, summer: JADE, autumn: CHARTREUSE, winter: JADE },
  },
  cypress: {
    drawCanopy: drawCypress,
    foliage: {
      spring: RAMPS.deepLeaf,
      summer: RAMPS.deepLeaf,
      autumn: RAMPS.deepLeaf,
      winter: RAMPS.deepLeaf,
    },
    accents: { winter: RAMPS.red.base },
  },
};

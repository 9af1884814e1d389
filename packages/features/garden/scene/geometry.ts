// Scene coordinates are art pixels: x from the center line, y from the horizon.
import type { Area, Plot } from '@/packages/api/types';
import {
  AREA_HEIGHT,
  AREA_VARIANTS,
  AREA_WIDTH,
  getAreaLayout,
  mapLayoutPoints,
  type AreaLayout,
  type AreaVariant,
  type Point,
} from '@/packages/sprites/garden-layout';
import { DEFAULT_SCALE, type Size } from '@/packages/sprites/sprite';

/** Consecutive areas that share a variant: one of each theme that follows the cottage. */
const AREAS_PER_VARIANT = 4;

export function toPoints(artPixels: number): number {
  'worklet';
  return Math.round(artPixels) * DEFAULT_SCALE;
}

export function getAreaVariant({ index }: Area): AreaVariant {
  const repeatCount = Math.floor(Math.max(index - 1, 0) / AREAS_PER_VARIANT);
  return AREA_VARIANTS[repeatCount % AREA_VARIANTS.length];
}

/** Returns the layout of `area` in scene coordinates. */
export function getSceneLayout(area: Area): AreaLayout {
  const layout = getAreaLayout(area.theme, getAreaVariant(area));
  return mapLayoutPoints(layout, ({ x, y }) => ({ x, y: y + area.index * AREA_HEIGHT }));
}

export function getPlotPoint({ plots }: AreaLayout, plot: Plot): Point {
  return plots[plot.id % plots.length];
}

export function locatePlot(areas: Area[], plot: Plot): Point {
  return getPlotPoint(getSceneLayout(areas[plot.areaIndex]), plot);
}

interface AnchoredStyle extends Size {
  position: 'absolute';
  left: number;
  top: number;
}

/** Positions a box of `size` (in points) on a `Layer` with its bottom center at `point`. */
export function getAnchoredStyle({ x, y }: Point, size: Size): AnchoredStyle {
  const halfWidth = Math.floor(size.width / DEFAULT_SCALE / 2);
  return {
    ...size,
    position: 'absolute',
    left: toPoints(AREA_WIDTH / 2 + x - halfWidth),
    top: toPoints(y) - size.height,
  };
}

import type { AreaTheme, Plot, Season } from '@/packages/api/types';
import { PLOT_WIDTH, type AreaLayout, type Point } from '@/packages/sprites/garden-layout';
import type { SpriteName } from '@/packages/sprites/sprite';

import { getPlotPoint } from './geometry';

/** Art pixels from a plot's bottom edge to the soil that its plant stands on. */
const SOIL_HEIGHT = 3;

/** Repeats by plot id. Its length is coprime to an area's plot count, so that areas differ. */
const WILD_COVERS = [
  'grass',
  undefined,
  'flowers',
  'shrub',
  undefined,
  'stump',
  undefined,
  'flowers',
  'animal',
  undefined,
  'shrub',
  'grass',
  undefined,
  'grass',
  'rock',
  'flowers',
  'flowers',
  undefined,
  undefined,
  'shrub',
  'shrub',
  undefined,
  'grass',
  'flowers',
  undefined,
] as const;

export function getWildCover(
  plot: Plot,
  point: Point,
  season: Season,
): { name: SpriteName; point: Point } | undefined {
  const cover = WILD_COVERS[plot.id % WILD_COVERS.length];
  if (!cover) return undefined;
  // The offsets break up the rows.
  return {
    name: `wild/${cover}-${season}`,
    point: { x: point.x + (plot.id % 3) - 1, y: point.y - ((plot.id * 3) % 7) },
  };
}

export function getContentPoint(layout: AreaLayout, plot: Plot): Point {
  const { x, y } = getPlotPoint(layout, plot);
  return { x, y: plot.plantKind ? y - SOIL_HEIGHT : y };
}

/** Selects the part of a bed that joins the planted plots to the left and right of `point`. */
export function getBedSprite(theme: AreaTheme, point: Point, plantedPoints: Point[]): SpriteName {
  const hasNeighbor = (offsetX: number): boolean =>
    plantedPoints.some(({ x, y }) => y === point.y && x === point.x + offsetX);
  if (hasNeighbor(-PLOT_WIDTH)) {
    return `bed/${theme}-${hasNeighbor(PLOT_WIDTH) ? 'middle' : 'right'}`;
  }
  return `bed/${theme}-${hasNeighbor(PLOT_WIDTH) ? 'left' : 'single'}`;
}

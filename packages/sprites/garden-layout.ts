// The geometry that the garden's art and its components share, in art pixels. In an area, x is
// measured from the vertical center line and y from the top edge. A point is a bottom center.
import type { AreaTheme } from '@/packages/api/types';

export interface Point {
  x: number;
  y: number;
}

export interface AreaLayout {
  /** One point per plot, in plot id order. */
  plots: Point[];
  landmark: Point;
  lamps: Point[];
  /** The column of the main path, which actors follow between rows. */
  pathX: number;
  /** Where actors stand between actions: the slime, two gardeners, then three agents. */
  restPoints: Point[];
}

export const AREA_WIDTH = 160;
export const AREA_HEIGHT = 192;
/** Rows of an area's sprite above its top edge, for roofs and treetops. */
export const AREA_OVERHANG = 30;
/** The strip of woodland below the last area. */
export const GARDEN_END_HEIGHT = 64;
/** The glow around the subject of a `light/` sprite, on every side. */
export const LIGHT_MARGIN = 14;
export const PARTICLE_TILE_SIZE = 96;
/** 48 pt: six plots and a path fit a 320 pt screen. */
export const PLOT_WIDTH = 16;
export const PLOT_HEIGHT = 20;

/** Each variant of a theme has its own scenery. Variant 1 also mirrors the positions. */
export const AREA_VARIANTS = [0, 1, 2] as const;
export type AreaVariant = (typeof AREA_VARIANTS)[number];

function createRow(y: number, columns: number[]): Point[] {
  return columns.map((x) => ({ x, y }));
}

const AREA_LAYOUTS: Record<AreaTheme, AreaLayout> = {
  cottage: {
    plots: [
      ...createRow(78, [-13, 13, -29, 29, -45, 45]),
      ...createRow(100, [-13, 13, -29, 29, -45, 45]),
      ...createRow(122, [-29, 29, -45, 45]),
      ...createRow(144, [-29, 29, -45, 45]),
      ...createRow(168, [-13, 13, -29, 29]),
    ],
    landmark: { x: -27, y: 24 },
    lamps: [{ x: 3, y: 27 }, ...createRow(169, [-45, 45])],
    pathX: 0,
    restPoints: [
      { x: 0, y: 55 },
      { x: -44, y: 47 },
      { x: 43, y: 46 },
      { x: 25, y: 58 },
      { x: -23, y: 58 },
      { x: -14, y: 130 },
    ],
  },
  pond: {
    plots: [
      ...createRow(40, [-13, 13, -29, 29, -45, 45]),
      ...createRow(62, [-29, 29, -45, 45]),
      ...createRow(84, [-45, 45]),
      ...createRow(106, [-45, 45]),
      ...createRow(152, [-29, 29, -45, 45]),
      ...createRow(174, [-13, 13, -29, 29, -45, 45]),
    ],
    landmark: { x: 0, y: 118 },
    lamps: [
      { x: -14, y: 64 },
      { x: 14, y: 152 },
    ],
    pathX: 0,
    restPoints: [
      { x: 0, y: 98 },
      { x: 13, y: 62 },
      { x: 0, y: 154 },
      { x: 24, y: 131 },
      { x: -26, y: 131 },
      { x: -14, y: 151 },
    ],
  },
  orchard: {
    plots: [
      ...createRow(88, [-3, -29, 13, -45, 29, 45]),
      ...createRow(109, [-3, -29, 13, -45, 29, 45]),
      ...createRow(130, [-3, -29, -45]),
      ...createRow(151, [-3, -29, -45]),
      ...createRow(172, [-3, -29, 13, -45, 29, 45]),
    ],
    landmark: { x: 35, y: 147 },
    lamps: [{ x: -24, y: 36 }],
    pathX: -16,
    restPoints: [
      { x: -12, y: 64 },
      { x: 12, y: 148 },
      { x: -16, y: 122 },
      { x: 22, y: 67 },
      { x: -36, y: 67 },
      { x: 44, y: 67 },
    ],
  },
  windmill: {
    plots: [
      ...createRow(92, [3, -13, -29, -45]),
      ...createRow(112, [3, -13, -29, -45]),
      ...createRow(132, [3, -13, -29, -45]),
      ...createRow(152, [3, 29, -13, 45, -29, -45]),
      ...createRow(172, [3, 29, -13, 45, -29, -45]),
    ],
    landmark: { x: 34, y: 80 },
    lamps: [{ x: 25, y: 130 }],
    pathX: 16,
    restPoints: [
      { x: 2, y: 68 },
      { x: 30, y: 102 },
      { x: 16, y: 146 },
      { x: -22, y: 71 },
      { x: -42, y: 71 },
      { x: 46, y: 100 },
    ],
  },
  tea_house: {
    plots: [
      ...createRow(106, [-13, -29, -45]),
      ...createRow(128, [-13, 13, -29, 29, -45, 45]),
      ...createRow(150, [-13, 13, -29, 29, -45, 45]),
      ...createRow(172, [-13, 13, -29, 29, -45, 45]),
      ...createRow(40, [13, 29, 45]),
    ],
    landmark: { x: -29, y: 62 },
    lamps: [{ x: 48, y: 72 }],
    pathX: 0,
    restPoints: [
      { x: 1, y: 77 },
      { x: 0, y: 42 },
      { x: 0, y: 160 },
      { x: -24, y: 85 },
      { x: -43, y: 85 },
      { x: 5, y: 109 },
    ],
  },
};

export function mirrorX(x: number, variant: AreaVariant): number {
  return variant === 1 ? -x : x;
}

export function mapLayoutPoints(layout: AreaLayout, mapPoint: (point: Point) => Point): AreaLayout {
  return {
    plots: layout.plots.map(mapPoint),
    landmark: mapPoint(layout.landmark),
    lamps: layout.lamps.map(mapPoint),
    pathX: mapPoint({ x: layout.pathX, y: 0 }).x,
    restPoints: layout.restPoints.map(mapPoint),
  };
}

export function getAreaLayout(theme: AreaTheme, variant: AreaVariant): AreaLayout {
  return mapLayoutPoints(AREA_LAYOUTS[theme], ({ x, y }) => ({ x: mirrorX(x, variant), y }));
}

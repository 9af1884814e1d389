import { AREA_HEIGHT, AREA_WIDTH } from '@/packages/sprites/garden-layout';

import {
  type Color,
  type Ellipse,
  fillEllipse,
  pickElement,
  pickInteger,
  type Point,
  Raster,
} from '../../lib';
import { drawGrid } from '../../palette';

import { AreaCanvas } from './area-canvas';

const PATH_RADIUS = 4.6;
const SMOOTHING_PASS_COUNT = 3;

type PathSurface = 'dirt' | 'cobbles';

const SURFACE_GRIDS: Record<PathSurface, string> = {
  cobbles: `
    eddcbeddddcb
    dddcbdddddcb
    dcccbddccccb
    cbbbcbbbbbbc
    dcbedddcbedd
    dcbddddcbddd
    ccbdccccbdcc
    bbcbbbbbcbbb
  `,
  dirt: `
    ccccccccccccc
    ccddccccccecc
    ccccccccccbcc
    ccccccbcccccc
    ccccccccccccc
    cdccccccdddcc
    ccccccccccccc
    cccceeccccccc
    ccccbbccccccb
    ccccccccccccc
    dcccccccdcccd
  `,
};

const STEPPING_STONE_GRIDS = [
  '.NNOO. NOOOOo nOooon .nnnn.',
  '.NNNOO. NNOOOOo OOOOooo .nnnnn.',
  '.NOO. NOOoo .nnn.',
];

function interpolatePoints(from: Point, to: Point, ratio: number): Point {
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

/** Rounds the corners of `waypoints` (Chaikin's algorithm) and samples about once per pixel. */
function sampleCurve(waypoints: Point[]): Point[] {
  let points = waypoints;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    const corners = points;
    const cutPoints = corners
      .slice(1)
      .flatMap((to, index) =>
        [0.25, 0.75].map((ratio) => interpolatePoints(corners[index], to, ratio)),
      );
    points = [corners[0], ...cutPoints, corners[corners.length - 1]];
  }
  return points.slice(1).flatMap((to, index) => {
    const from = points[index];
    const stepCount = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y));
    return Array.from({ length: stepCount }, (_, step) =>
      interpolatePoints(from, to, step / stepCount),
    );
  });
}

/** Returns the discs that cover a path through `waypoints`. */
export function tracePath(waypoints: Point[]): Ellipse[] {
  return sampleCurve(waypoints).map((point) => ({
    ...point,
    radiusX: PATH_RADIUS + Math.sin(point.y / 2.5) * 0.4,
    radiusY: PATH_RADIUS - 0.6,
  }));
}

/** Paves the union of `shapes`, sunk one pixel into the lawn. */
export function drawPaving(canvas: AreaCanvas, surface: PathSurface, shapes: Ellipse[]): void {
  const { path, ground } = canvas.palette;
  const tile = drawGrid(SURFACE_GRIDS[surface], path);
  const mask = new Raster(AREA_WIDTH, AREA_HEIGHT);
  for (const shape of shapes) fillEllipse(mask, canvas.convertToGround(shape), path.base);

  const isLawn = (x: number, y: number): boolean =>
    y >= 0 && y < AREA_HEIGHT && !mask.getPixel(x, y);
  const getColor = (x: number, y: number): Color => {
    if (isLawn(x - 1, y) || isLawn(x, y - 1)) {
      return canvas.random() < 0.3 ? ground.outline : path.shadow;
    }
    if (isLawn(x + 1, y) || isLawn(x, y + 1)) {
      return canvas.random() < 0.3 ? ground.shadow : path.base;
    }
    return tile.getPixel(x % tile.width, y % tile.height) ?? path.base;
  };
  mask.forEachPixel((x, y) => canvas.ground.setPixel(x, y, getColor(x, y)));
}

const STEPPING_STONE_SPACING = 6;

/** Stones are wider than they are tall, so horizontal distance counts for less. */
function getStoneDistance(from: Point, to: Point): number {
  return Math.hypot((to.x - from.x) * 0.7, to.y - from.y);
}

export function drawSteppingStones(canvas: AreaCanvas, waypoints: Point[]): void {
  let previous: Point | undefined;
  for (const point of sampleCurve(waypoints)) {
    if (previous && getStoneDistance(previous, point) < STEPPING_STONE_SPACING) continue;
    previous = point;
    const stone = drawGrid(pickElement(canvas.random, STEPPING_STONE_GRIDS));
    canvas.drawDecal(stone, {
      x: Math.round(point.x) + pickInteger(canvas.random, -1, 1),
      y: Math.round(point.y),
    });
  }
}

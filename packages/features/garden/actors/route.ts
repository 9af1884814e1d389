import { AREA_HEIGHT, type Point } from '@/packages/sprites/garden-layout';

/** Rows closer than this are joined directly instead of along the main path. */
const MAX_DIRECT_DISTANCE = 30;

/** Returns the corners of a walk. A start more than an area away is moved to just out of view. */
export function planRoute(from: Point, to: Point, pathX: number): Point[] {
  const distanceY = to.y - from.y;
  if (Math.abs(distanceY) <= MAX_DIRECT_DISTANCE) return [from, to];
  const lastCorners = [{ x: pathX, y: to.y }, to];
  if (Math.abs(distanceY) > 1.5 * AREA_HEIGHT) {
    return [{ x: pathX, y: to.y - Math.sign(distanceY) * AREA_HEIGHT }, ...lastCorners];
  }
  return [from, { x: pathX, y: from.y }, ...lastCorners];
}

export function measureRoute(route: Point[]): number {
  return route
    .slice(1)
    .reduce(
      (length, to, index) => length + Math.hypot(to.x - route[index].x, to.y - route[index].y),
      0,
    );
}

export interface RoutePosition extends Point {
  /** -1 when heading left, otherwise 1. */
  direction: number;
}

/** Returns the position on `route` that is `remainingDistance` before its end. */
export function locateOnRoute(route: Point[], remainingDistance: number): RoutePosition {
  'worklet';
  let distance = remainingDistance;
  for (let index = route.length - 1; index > 0; index--) {
    const to = route[index];
    const offsetX = route[index - 1].x - to.x;
    const offsetY = route[index - 1].y - to.y;
    const length = Math.hypot(offsetX, offsetY);
    if (distance < length) {
      const ratio = distance / length;
      return {
        x: to.x + offsetX * ratio,
        y: to.y + offsetY * ratio,
        direction: offsetX > 0 ? -1 : 1,
      };
    }
    distance -= length;
  }
  return { x: route[0].x, y: route[0].y, direction: 1 };
}

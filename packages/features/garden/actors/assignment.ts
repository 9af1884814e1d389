import type { Area, GardenAction } from '@/packages/api/types';

import { PHASE_DURATIONS_MS, type Highlight } from '../highlight/use-highlight';
import { getPlotPoint, getSceneLayout } from '../scene/geometry';

import type { Destination } from './use-walk';

/** An actor works from the aisle in front of a plot, on the side of the main path. */
const WORK_OFFSET = { x: 18, y: 4 };

/** Where an actor goes and what it does there. */
export interface Assignment {
  destination: Destination;
  /** -1 to face left, 1 to face right. */
  direction: number;
  action?: GardenAction;
}

/** Returns the actor's part in the current step of `highlight`, if it has one. */
export function getWorkAssignment(
  actorIndex: number,
  highlight: Highlight,
  areas: Area[],
): Assignment | undefined {
  const step = highlight.steps.at(0);
  if (step?.actorIndex !== actorIndex) return undefined;

  const layout = getSceneLayout(areas[step.plot.areaIndex]);
  const { x, y } = getPlotPoint(layout, step.plot);
  const direction = x < layout.pathX ? -1 : 1;
  return {
    destination: {
      x: x - direction * WORK_OFFSET.x,
      y: y + WORK_OFFSET.y,
      pathX: layout.pathX,
      maxDurationMs: PHASE_DURATIONS_MS.travel,
    },
    direction,
    action: highlight.phase === 'travel' ? undefined : step,
  };
}

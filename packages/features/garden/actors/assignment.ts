import type { Area, GardenAction } from '@/packages/api/types';

import { PHASE_DURATIONS_MS, type Highlight } from '../highlight/use-highlight';
import { getPlotPoint, getSceneLayout } from '../scene/geometry';

import type { Destination } from './use-walk';

/** Art pixels between an actor and the center of the plot that it works on. */
const WORK_DISTANCE = 15;

/** Where an actor goes and what it does there. */
export interface Assignment {
  destination: Destination;
  /** -1 to face left, 1 to face right. */
  direction: number;
  action?: GardenAction;
}

/** Returns the actor's part in the current or the next step of `highlight`, if it has one. */
export function getWorkAssignment(
  actorIndex: number,
  highlight: Highlight,
  areas: Area[],
): Assignment | undefined {
  const step = highlight.steps.slice(0, 2).find((candidate) => candidate.actorIndex === actorIndex);
  if (!step) return undefined;

  const layout = getSceneLayout(areas[step.plot.areaIndex]);
  const { x, y } = getPlotPoint(layout, step.plot);
  const direction = x < layout.pathX ? -1 : 1;
  const isWorking = step === highlight.steps[0] && highlight.phase !== 'travel';
  return {
    destination: {
      x: x - direction * WORK_DISTANCE,
      y,
      pathX: layout.pathX,
      maxDurationMs: PHASE_DURATIONS_MS.travel,
    },
    direction,
    action: isWorking ? step : undefined,
  };
}

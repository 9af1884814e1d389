import type { GardenAction, GardenActionKind, Plot } from '@/packages/api/types';

/** The slime (index 0) and the two gardeners. */
const ACTOR_COUNT = 3;
const MAX_STEP_COUNT = 5;
const KINDS_BY_PRIORITY: GardenActionKind[] = ['plant', 'build', 'harvest', 'prune', 'water'];

export interface HighlightStep extends GardenAction {
  previousPlot: Plot;
  actorIndex: number;
}

/** Takes the latest action of each kind, then the one before it, and so on up to the limit. */
function selectActions(actions: GardenAction[]): GardenAction[] {
  const selected = KINDS_BY_PRIORITY.flatMap((kind) =>
    actions
      .filter((action) => action.kind === kind)
      .reverse()
      .map((action, rank) => ({ action, rank })),
  )
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_STEP_COUNT)
    .map(({ action }) => action);
  return actions.filter((action) => selected.includes(action));
}

function getPreviousPlot(action: GardenAction, actions: GardenAction[]): Plot {
  const { id, x, y, areaIndex } = action.plot;
  if (action.kind === 'plant' || action.kind === 'build') {
    return { id, x, y, areaIndex, stage: 0, isHarvestable: false };
  }
  const earlierActions = actions.slice(0, actions.indexOf(action));
  return earlierActions.findLast(({ plot }) => plot.id === id)?.plot ?? action.plot;
}

/** Reduces a tick's actions to a few steps. Actors take turns, and the slime plants first. */
export function createHighlightSteps(actions: GardenAction[]): HighlightStep[] {
  const selected = selectActions(actions);
  const slimeStepIndex = Math.max(
    0,
    selected.findIndex(({ kind }) => kind === 'plant'),
  );
  const firstActorIndex = ACTOR_COUNT - (slimeStepIndex % ACTOR_COUNT);
  return selected.map((action, index) => ({
    ...action,
    previousPlot: getPreviousPlot(action, actions),
    actorIndex: (firstActorIndex + index) % ACTOR_COUNT,
  }));
}

/** Returns `plots` as they were before `pendingSteps`. */
export function rewindPlots(plots: Plot[], pendingSteps: HighlightStep[]): Plot[] {
  if (pendingSteps.length === 0) return plots;
  return plots.map(
    (plot) => pendingSteps.find((step) => step.plot.id === plot.id)?.previousPlot ?? plot,
  );
}

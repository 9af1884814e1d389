import { createPlot } from '@/dev/in-memory-server/garden-fixtures';
import type { GardenAction, GardenActionKind } from '@/packages/api/types';

import { createHighlightSteps, rewindPlots } from './highlight-steps';

function createAction(kind: GardenActionKind, plotId = 0, stage = 0): GardenAction {
  return { kind, plot: createPlot(plotId, { plantKind: 'tulip', stage }) };
}

describe('createHighlightSteps', () => {
  it('keeps one action of each kind from a long tick, in the order they happened', () => {
    const waterings = Array.from({ length: 96 }, () => createAction('water'));
    const actions = [
      createAction('prune'),
      createAction('plant'),
      createAction('build'),
      createAction('harvest'),
      ...waterings,
    ];

    expect(createHighlightSteps(actions).map(({ kind }) => kind)).toEqual([
      'prune',
      'plant',
      'build',
      'harvest',
      'water',
    ]);
  });

  it('keeps the latest actions of one kind', () => {
    const actions = [0, 1, 2, 3, 4, 5, 6].map((plotId) => createAction('water', plotId));

    expect(createHighlightSteps(actions).map(({ plot }) => plot.id)).toEqual([2, 3, 4, 5, 6]);
  });

  it('assigns the first planting to the slime and alternates the actors', () => {
    const actions = [
      createAction('water'),
      createAction('plant'),
      createAction('water'),
      createAction('prune'),
    ];

    expect(createHighlightSteps(actions).map(({ actorIndex }) => actorIndex)).toEqual([2, 0, 1, 2]);
  });
});

describe('rewindPlots', () => {
  const steps = createHighlightSteps([
    createAction('plant'),
    createAction('water', 0, 1),
    createAction('water', 0, 2),
  ]);
  const plots = [
    createPlot(0, { plantKind: 'tulip', stage: 2 }),
    createPlot(1, { plantKind: 'rose', stage: 4 }),
  ];

  it('shows a plot as empty until it is planted', () => {
    expect(rewindPlots(plots, steps).map(({ plantKind }) => plantKind)).toEqual([
      undefined,
      'rose',
    ]);
  });

  it('shows the stage that a plant had before its pending watering', () => {
    expect(rewindPlots(plots, steps.slice(2)).map(({ stage }) => stage)).toEqual([1, 4]);
  });
});

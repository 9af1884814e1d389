import { useEffect, useState } from 'react';

import type { GardenAction } from '@/packages/api/types';

import { createHighlightSteps, type HighlightStep } from './highlight-steps';

/** Only the first step has a travel phase: each later actor walks during the step before its own. */
export const PHASE_DURATIONS_MS = { travel: 700, work: 650, result: 400 };

export interface Highlight {
  /** The current step, then the ones that follow. */
  steps: HighlightStep[];
  phase: keyof typeof PHASE_DURATIONS_MS;
}

interface HighlightPlayer {
  highlight: Highlight | undefined;
  playHighlight: (actions: GardenAction[]) => void;
  skipHighlight: () => void;
}

function advanceHighlight({ steps, phase }: Highlight): Highlight | undefined {
  if (phase === 'travel') return { steps, phase: 'work' };
  if (phase === 'work') return { steps, phase: 'result' };
  return steps.length > 1 ? { steps: steps.slice(1), phase: 'work' } : undefined;
}

/** The steps whose result is not shown yet. */
export function getPendingSteps(highlight: Highlight | undefined): HighlightStep[] {
  if (!highlight) return [];
  return highlight.phase === 'result' ? highlight.steps.slice(1) : highlight.steps;
}

/** While `isEnabled` is false, a highlight ends at once and the scene shows its result. */
export function useHighlight(isEnabled: boolean): HighlightPlayer {
  const [highlight, setHighlight] = useState<Highlight>();
  if (highlight && !isEnabled) setHighlight(undefined);

  useEffect(() => {
    if (!highlight) return;
    const timer = setTimeout(
      () => setHighlight(advanceHighlight(highlight)),
      PHASE_DURATIONS_MS[highlight.phase],
    );
    return () => clearTimeout(timer);
  }, [highlight]);

  return {
    highlight,
    playHighlight(actions) {
      if (actions.length > 0) {
        setHighlight({ steps: createHighlightSteps(actions), phase: 'travel' });
      }
    },
    skipHighlight: () => setHighlight(undefined),
  };
}

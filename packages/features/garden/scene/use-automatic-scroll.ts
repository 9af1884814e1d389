import { useEffect, useEffectEvent } from 'react';

import type { Garden, Plot } from '@/packages/api/types';

import { getContentSprite } from '../plot-sprites';
import type { Selection } from '../selection';

import { getSceneLayout, locatePlot } from './geometry';
import type { SceneViewport } from './use-scene-viewport';

/** Points above the viewport's bottom edge that the panel and a notice's card cover. */
const NOTICE_HEIGHT = 164;
/** Points above the viewport's bottom edge that the panel alone covers, with a margin. */
const PANEL_OVERLAP = 34;

interface ScrollTargets {
  /** The plot of the highlight's current step. */
  activePlot: Plot | undefined;
  selection: Selection | undefined;
  isPlacing: boolean;
  hasNotice: boolean;
}

/** Scrolls the scene to the subject of the panel or the highlight, or else to the first plots. */
export function useAutomaticScroll(
  viewport: SceneViewport,
  { areas, plots }: Garden,
  { activePlot, selection, isPlacing, hasNotice }: ScrollTargets,
): void {
  const { centerAreaIndex, height, isScrolled } = viewport;

  function findTargetRow(): number | undefined {
    if (selection?.type === 'slime') return getSceneLayout(areas[centerAreaIndex]).restPoints[0].y;
    if (selection?.type === 'plot') return locatePlot(areas, plots[selection.plotId]).y;
    if (!isPlacing) return undefined;
    const emptyPlot = plots.find(
      (plot) => plot.areaIndex >= centerAreaIndex && !getContentSprite(plot),
    );
    return emptyPlot && locatePlot(areas, emptyPlot).y;
  }

  const revealTarget = useEffectEvent(() => {
    const y = findTargetRow();
    if (y !== undefined) viewport.revealRow(y);
  });
  // The details of a selection make the panel taller, which can cover the target again.
  useEffect(() => revealTarget(), [selection, isPlacing, height]);

  const revealFirstRow = useEffectEvent(() => {
    if (isScrolled || selection || isPlacing || activePlot) return;
    const coveredHeight = hasNotice ? NOTICE_HEIGHT : PANEL_OVERLAP;
    viewport.revealRowAbove(locatePlot(areas, plots[0]).y, coveredHeight);
  });
  useEffect(() => revealFirstRow(), [hasNotice, height]);

  const followPlot = useEffectEvent((plot: Plot) => viewport.followRow(locatePlot(areas, plot).y));
  useEffect(() => {
    if (activePlot) followPlot(activePlot);
  }, [activePlot]);
}

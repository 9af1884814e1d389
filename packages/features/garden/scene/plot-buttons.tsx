import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Area, Plot } from '@/packages/api/types';
import { PLOT_HEIGHT, PLOT_WIDTH } from '@/packages/sprites/garden-layout';
import { Sprite } from '@/packages/sprites/sprite';

import { describePlot } from '../descriptions';
import { getContentSprite } from '../plot-sprites';
import type { Selection } from '../selection';

import { getAnchoredStyle, getPlotPoint, getSceneLayout, toPoints } from './geometry';

const BUTTON_SIZE = { width: toPoints(PLOT_WIDTH), height: toPoints(PLOT_HEIGHT) };

interface PlotButtonsProps {
  area: Area;
  /** Every plot of the garden. */
  plots: Plot[];
  cursorPlotId: number | undefined;
  /** Marks the empty plots. */
  isPlacing: boolean;
  onSelect: (selection: Selection) => void;
}

export const PlotButtons = memo(function PlotButtons({
  area,
  plots,
  cursorPlotId,
  isPlacing,
  onSelect,
}: PlotButtonsProps): ReactNode {
  const { t } = useTranslation();
  const layout = getSceneLayout(area);

  return plots
    .filter((plot) => plot.areaIndex === area.index)
    .map((plot) => (
      <Pressable
        key={plot.id}
        role="button"
        aria-label={describePlot(t, plot)}
        onPress={() => onSelect({ type: 'plot', plotId: plot.id })}
        className="items-center justify-end rounded-lg active:bg-white/30"
        style={getAnchoredStyle(getPlotPoint(layout, plot), BUTTON_SIZE)}
      >
        {plot.id === cursorPlotId && (
          <Sprite
            name="effect/plot-cursor"
            style={{ position: 'absolute', bottom: toPoints(-1) }}
          />
        )}
        {isPlacing && !getContentSprite(plot) && <Sprite name="effect/plot-target" />}
      </Pressable>
    ));
});

import { Fragment, memo, type ReactNode } from 'react';

import type { Area, Plot, Season } from '@/packages/api/types';
import type { Point } from '@/packages/sprites/garden-layout';

import { getContentSprite, MATURE_STAGE } from '../plot-sprites';

import { getPlotPoint, getSceneLayout } from './geometry';
import { getBedSprite, getContentPoint, getWildCover } from './plot-appearance';
import { SceneSprite, SpriteAnimation } from './scene-sprite';

const SWAY_FRAME_DURATION = 7;
const SPARKLE_OFFSET = { x: 5, y: -11 };

function PlotContent({
  plot,
  point,
  season,
}: {
  plot: Plot;
  point: Point;
  season: Season;
}): ReactNode {
  if (plot.plantKind && plot.stage === MATURE_STAGE) {
    const sparklePoint = { x: point.x + SPARKLE_OFFSET.x, y: point.y + SPARKLE_OFFSET.y };
    return (
      <>
        <SpriteAnimation
          name={`sway/${plot.plantKind}`}
          point={point}
          frameDuration={SWAY_FRAME_DURATION}
          phase={plot.id}
        />
        {plot.isHarvestable && (
          <SpriteAnimation name="effect/sparkle" point={sparklePoint} frameDuration={4} />
        )}
      </>
    );
  }
  const name = getContentSprite(plot);
  const sprite = name ? { name, point } : getWildCover(plot, point, season);
  return sprite && <SceneSprite {...sprite} />;
}

interface AreaPlotsProps {
  area: Area;
  /** Every plot of the garden. */
  plots: Plot[];
  season: Season;
}

export const AreaPlots = memo(function AreaPlots({
  area,
  plots,
  season,
}: AreaPlotsProps): ReactNode {
  const layout = getSceneLayout(area);
  const areaPlots = plots.filter((plot) => plot.areaIndex === area.index);
  const plantedPoints = areaPlots
    .filter((plot) => plot.plantKind)
    .map((plot) => getPlotPoint(layout, plot));

  return areaPlots.map((plot) => {
    const point = getPlotPoint(layout, plot);
    return (
      <Fragment key={plot.id}>
        {plot.plantKind && (
          <SceneSprite
            name={getBedSprite(area.theme, point, plantedPoints)}
            point={{ x: point.x, y: point.y + 1 }}
          />
        )}
        <PlotContent plot={plot} point={getContentPoint(layout, plot)} season={season} />
      </Fragment>
    );
  });
});

import { Fragment, memo, type ReactNode } from 'react';

import type { Area, ItemId, Plot, Season } from '@/packages/api/types';
import { MATURE_STAGE } from '@/packages/sprites/plant-stages';
import type { SpriteName } from '@/packages/sprites/sprite';

import { getContentSprite } from '../plot-sprites';

import { getPlotPoint, getSceneLayout } from './geometry';
import { getBedSprite, getContentPoint, getWildCover } from './plot-appearance';
import { SceneSprite, SpriteAnimation } from './scene-sprite';

const SWAY_FRAME_DURATION = 7;
const SPARKLE_OFFSET = { x: 5, y: -11 };
const DECOR_ANIMATIONS: Partial<Record<ItemId, SpriteName>> = {
  decor_campfire: 'effect/campfire',
  decor_fountain: 'effect/fountain',
  decor_pinwheel: 'effect/pinwheel',
};

interface PlotContentProps {
  area: Area;
  plot: Plot;
  season: Season;
}

const PlotContent = memo(function PlotContent({ area, plot, season }: PlotContentProps): ReactNode {
  const point = getContentPoint(getSceneLayout(area), plot);
  const decorAnimation = plot.decorItemId && DECOR_ANIMATIONS[plot.decorItemId];
  if (decorAnimation) {
    return <SpriteAnimation name={decorAnimation} point={point} frameDuration={2} />;
  }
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
});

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
        <PlotContent area={area} plot={plot} season={season} />
      </Fragment>
    );
  });
});

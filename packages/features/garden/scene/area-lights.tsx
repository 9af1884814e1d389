import { memo, type ReactNode } from 'react';

import type { Area, Plot } from '@/packages/api/types';
import { LIGHT_MARGIN, type Point } from '@/packages/sprites/garden-layout';
import type { SpriteName } from '@/packages/sprites/sprite';

import { getContentSprite } from '../plot-sprites';

import { getSceneLayout } from './geometry';
import { getContentPoint } from './plot-appearance';
import { SceneSprite } from './scene-sprite';

const LIGHTS_BY_CONTENT: Partial<Record<SpriteName, SpriteName>> = {
  'decor/decor_arcade': 'light/decor_arcade',
  'decor/decor_campfire': 'light/decor_campfire',
  'decor/decor_lantern': 'light/decor_lantern',
  'decor/decor_stone_lantern': 'light/decor_stone_lantern',
  'plant/crystal_bloom-4': 'light/crystal_bloom',
  'plant/moonflower-4': 'light/moonflower',
};

function Light({ name, point }: { name: SpriteName; point: Point }): ReactNode {
  return <SceneSprite name={name} point={{ x: point.x, y: point.y + LIGHT_MARGIN }} />;
}

interface AreaLightsProps {
  area: Area;
  plots: Plot[];
}

/** The lit windows, lamps and glowing plots of an area after sunset. */
export const AreaLights = memo(function AreaLights({ area, plots }: AreaLightsProps): ReactNode {
  const layout = getSceneLayout(area);
  const lampName = area.theme === 'tea_house' ? 'light/decor_stone_lantern' : 'light/decor_lantern';

  return (
    <>
      {area.theme !== 'pond' && <Light name={`light/${area.theme}`} point={layout.landmark} />}
      {layout.lamps.map((point, index) => (
        <Light key={index} name={lampName} point={point} />
      ))}
      {plots
        .filter((plot) => plot.areaIndex === area.index)
        .map((plot) => {
          const content = getContentSprite(plot);
          const name = content && LIGHTS_BY_CONTENT[content];
          return name && <Light key={plot.id} name={name} point={getContentPoint(layout, plot)} />;
        })}
    </>
  );
});

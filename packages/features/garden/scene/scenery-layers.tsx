import type { ReactNode } from 'react';

import type { Area, Garden, Plot } from '@/packages/api/types';
import { AREA_WIDTH } from '@/packages/sprites/garden-layout';

import { AreaLights } from './area-lights';
import { AreaPlots } from './area-plots';
import { AreaScenery, GardenEnd } from './area-scenery';
import { toPoints } from './geometry';
import { Layer, Tint } from './layer';
import { isAfterSunset, LIGHTING_TINTS, type Lighting } from './lighting';
import { MoonAndStars, Sky } from './sky';

interface SceneryLayersProps {
  garden: Garden;
  mountedAreas: Area[];
  /** Replaces `garden.plots`, which a highlight is still catching up with. */
  plots: Plot[];
  lighting: Lighting;
  /** In points. */
  skyHeight: number;
  /** In points. */
  width: number;
}

/** Everything below the actors, from the back to the front. */
export function SceneryLayers({
  garden: { areas, season, weather },
  mountedAreas,
  plots,
  lighting,
  skyHeight,
  width,
}: SceneryLayersProps): ReactNode {
  const sideTileCount = Math.max(0, Math.ceil((width / toPoints(AREA_WIDTH) - 1) / 2));

  return (
    <>
      <Sky height={skyHeight} season={season} weather={weather} lighting={lighting} />
      <Layer top={skyHeight}>
        {mountedAreas.map((area) => (
          <AreaScenery key={area.index} area={area} season={season} sideTileCount={sideTileCount} />
        ))}
        {mountedAreas.at(-1) === areas.at(-1) && (
          <GardenEnd areaIndex={areas.length} season={season} sideTileCount={sideTileCount} />
        )}
      </Layer>
      <Tint color={LIGHTING_TINTS[lighting].ground} />
      <Layer top={skyHeight}>
        {mountedAreas.map((area) => (
          <AreaPlots key={area.index} area={area} plots={plots} season={season} />
        ))}
      </Layer>
      <Tint color={LIGHTING_TINTS[lighting].plots} />
      {isAfterSunset(lighting) && (
        <Layer top={skyHeight}>
          {lighting === 'night' && weather !== 'rain' && <MoonAndStars />}
          {mountedAreas.map((area) => (
            <AreaLights key={area.index} area={area} plots={plots} />
          ))}
        </Layer>
      )}
    </>
  );
}

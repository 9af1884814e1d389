import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AgentSession, Garden, Plot } from '@/packages/api/types';
import {
  AREA_HEIGHT,
  AREA_WIDTH,
  GARDEN_END_HEIGHT,
  type Point,
} from '@/packages/sprites/garden-layout';

import { Actors } from '../actors/actors';
import { Creatures } from '../actors/creatures';
import { rewindPlots } from '../highlight/highlight-steps';
import { ResultSparkles } from '../highlight/result-sparkles';
import { getPendingSteps, type Highlight } from '../highlight/use-highlight';
import type { Selection } from '../selection';

import { AreaLights } from './area-lights';
import { AreaPlots } from './area-plots';
import { AreaScenery, GardenEnd } from './area-scenery';
import { AreaShortcut } from './area-shortcut';
import { getPlotPoint, getSceneLayout, toPoints } from './geometry';
import { Layer, Tint } from './layer';
import { LIGHTING_TINTS, type Lighting } from './lighting';
import { Particles } from './particles';
import { PlotButtons } from './plot-buttons';
import { MoonAndStars, Sky } from './sky';
import { useSceneViewport } from './use-scene-viewport';

/** Art pixels between the status bar and the horizon. */
const SKY_HEIGHT = 56;

interface GardenSceneProps {
  garden: Garden;
  sessions: AgentSession[];
  lighting: Lighting;
  highlight: Highlight | undefined;
  selectedPlotId: number | undefined;
  isPlacing: boolean;
  onSelect: (selection: Selection) => void;
}

export function GardenScene({
  garden,
  sessions,
  lighting,
  highlight,
  selectedPlotId,
  isPlacing,
  onSelect,
}: GardenSceneProps): ReactNode {
  const { areas, season, weather } = garden;
  const skyHeight = Math.round(useSafeAreaInsets().top) + toPoints(SKY_HEIGHT);
  const viewport = useSceneViewport(skyHeight, areas.length);

  const mountedAreas = areas.slice(viewport.firstAreaIndex, viewport.lastAreaIndex + 1);
  const centerArea = areas[viewport.centerAreaIndex];
  const sideTileCount = Math.max(0, Math.ceil((viewport.width / toPoints(AREA_WIDTH) - 1) / 2));
  const plots = rewindPlots(garden.plots, getPendingSteps(highlight));
  const isDark = lighting === 'dusk' || lighting === 'night';

  const locatePlot = (plot: Plot): Point =>
    getPlotPoint(getSceneLayout(areas[plot.areaIndex]), plot);
  const activePlot = highlight?.steps[0].plot;
  const followPlot = useEffectEvent((plot: Plot) => viewport.followRow(locatePlot(plot).y));
  useEffect(() => {
    if (activePlot) followPlot(activePlot);
  }, [activePlot]);

  return (
    <View testID="garden-scene" className="flex-1">
      <ScrollView
        testID="garden-scroll-view"
        bounces={false}
        overScrollMode="never"
        showsVerticalScrollIndicator={false}
        {...viewport.scrollViewProps}
      >
        <View
          className="overflow-hidden"
          style={{ height: skyHeight + toPoints(areas.length * AREA_HEIGHT + GARDEN_END_HEIGHT) }}
        >
          <Sky height={skyHeight} season={season} weather={weather} lighting={lighting} />
          <Layer top={skyHeight}>
            {mountedAreas.map((area) => (
              <AreaScenery
                key={area.index}
                area={area}
                season={season}
                sideTileCount={sideTileCount}
              />
            ))}
            {viewport.lastAreaIndex === areas.length - 1 && (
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
          {isDark && (
            <Layer top={skyHeight}>
              {lighting === 'night' && <MoonAndStars weather={weather} />}
              {mountedAreas.map((area) => (
                <AreaLights key={area.index} area={area} plots={plots} />
              ))}
            </Layer>
          )}
          <Layer top={skyHeight} isInteractive>
            {mountedAreas.map((area) => (
              <PlotButtons
                key={area.index}
                area={area}
                plots={plots}
                selectedPlotId={selectedPlotId}
                isPlacing={isPlacing}
                onPress={(plotId) => onSelect({ type: 'plot', plotId })}
              />
            ))}
          </Layer>
          <Layer top={skyHeight} isInteractive={!isPlacing}>
            <Actors
              garden={garden}
              restArea={centerArea}
              sessions={sessions}
              highlight={highlight}
              onSelect={onSelect}
            />
          </Layer>
          <Layer top={skyHeight}>
            {activePlot && highlight.phase === 'result' && (
              <ResultSparkles point={locatePlot(activePlot)} />
            )}
            <Creatures
              creatures={garden.creatures}
              areaIndex={centerArea.index}
              hasFireflies={isDark && season !== 'winter'}
            />
          </Layer>
        </View>
      </ScrollView>
      <Particles season={season} weather={weather} />
      {!highlight && (
        <AreaShortcut
          area={centerArea}
          areaCount={areas.length}
          onScrollToRow={viewport.scrollToRow}
        />
      )}
    </View>
  );
}

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { AgentSession, Garden } from '@/packages/api/types';
import { AREA_HEIGHT, GARDEN_END_HEIGHT } from '@/packages/sprites/garden-layout';

import { Actors } from '../actors/actors';
import { Creatures } from '../actors/creatures';
import { rewindPlots } from '../highlight/highlight-steps';
import { ResultSparkles } from '../highlight/result-sparkles';
import { getPendingSteps, type Highlight } from '../highlight/use-highlight';
import type { Selection } from '../selection';

import { locatePlot, toPoints } from './geometry';
import { Layer } from './layer';
import { isAfterSunset, type Lighting } from './lighting';
import { Particles } from './particles';
import { PlotButtons } from './plot-buttons';
import { SceneStatusBar } from './scene-status-bar';
import { SceneryLayers } from './scenery-layers';
import { useAutomaticScroll } from './use-automatic-scroll';
import type { SceneViewport } from './use-scene-viewport';

interface GardenSceneProps {
  garden: Garden;
  viewport: SceneViewport;
  sessions: AgentSession[];
  lighting: Lighting;
  highlight: Highlight | undefined;
  selection: Selection | undefined;
  isPlacing: boolean;
  hasNotice: boolean;
  onSelect: (selection: Selection) => void;
}

export function GardenScene({
  garden,
  viewport,
  sessions,
  lighting,
  highlight,
  selection,
  isPlacing,
  hasNotice,
  onSelect,
}: GardenSceneProps): ReactNode {
  const { areas, season, weather } = garden;
  const { skyHeight } = viewport;

  const contentHeight = skyHeight + toPoints(areas.length * AREA_HEIGHT + GARDEN_END_HEIGHT);
  const mountedAreas = areas.slice(viewport.firstAreaIndex, viewport.lastAreaIndex + 1);
  const centerArea = areas[viewport.centerAreaIndex];
  const plots = rewindPlots(garden.plots, getPendingSteps(highlight));

  const activePlot = highlight?.steps[0].plot;
  useAutomaticScroll(viewport, garden, { activePlot, selection, isPlacing, hasNotice });

  return (
    <View testID="garden-scene" className="flex-1">
      <ScrollView
        testID="garden-scroll-view"
        bounces={false}
        overScrollMode="never"
        showsVerticalScrollIndicator={false}
        {...viewport.scrollViewProps}
      >
        <View className="overflow-hidden" style={{ height: contentHeight }}>
          <SceneryLayers
            garden={garden}
            mountedAreas={mountedAreas}
            plots={plots}
            lighting={lighting}
            skyHeight={skyHeight}
            width={viewport.width}
          />
          <Layer top={skyHeight} isInteractive>
            {mountedAreas.map((area) => (
              <PlotButtons
                key={area.index}
                area={area}
                plots={plots}
                cursorPlotId={selection?.type === 'plot' ? selection.plotId : activePlot?.id}
                isPlacing={isPlacing}
                onSelect={onSelect}
              />
            ))}
          </Layer>
          {!isPlacing && (
            <Layer top={skyHeight} isInteractive>
              <Actors
                garden={garden}
                restArea={centerArea}
                sessions={sessions}
                highlight={highlight}
                onSelect={onSelect}
              />
            </Layer>
          )}
          <Layer top={skyHeight}>
            {activePlot && highlight.phase === 'result' && (
              <ResultSparkles point={locatePlot(areas, activePlot)} />
            )}
            <Creatures
              creatures={garden.creatures}
              areaIndex={centerArea.index}
              hasFireflies={isAfterSunset(lighting) && season !== 'winter'}
            />
          </Layer>
        </View>
      </ScrollView>
      <Particles season={season} weather={weather} />
      <SceneStatusBar lighting={lighting} isScrolled={viewport.isScrolled} />
    </View>
  );
}

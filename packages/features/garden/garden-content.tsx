import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAgentSessions } from '@/packages/api/queries/sessions';
import type { Garden, ItemId } from '@/packages/api/types';
import { useIsMotionReduced } from '@/packages/lib/reduced-motion';
import { playSelectionHaptic } from '@/packages/platform/haptics';
import type { SkyPhase } from '@/packages/sprites/landscape';

import { SkipOverlay } from './highlight/skip-overlay';
import { useHighlight } from './highlight/use-highlight';
import { NoticeCard } from './notices/notice-card';
import { useNotices } from './notices/use-notices';
import { Overview } from './panel/overview';
import { Panel } from './panel/panel';
import { PlacementPrompt } from './panel/placement-prompt';
import { SelectionDetails } from './panel/selection-details';
import { GardenScene } from './scene/garden-scene';
import { getLighting } from './scene/lighting';
import { SceneClockProvider } from './scene/scene-clock';
import type { SceneViewport } from './scene/use-scene-viewport';
import type { Selection } from './selection';
import { useAutomaticTick } from './use-automatic-tick';
import { useBackButton } from './use-back-button';
import { usePlacement } from './use-placement';

export interface GardenTabProps {
  /** Starts the placing mode with this seed or decor item. */
  placeItemId: ItemId | undefined;
  onPlacementEnd: () => void;
  installCard: ReactNode;
}

interface GardenContentProps extends GardenTabProps {
  garden: Garden;
  viewport: SceneViewport;
  skyPhase: SkyPhase;
  isVisible: boolean;
}

export function GardenContent({
  garden,
  viewport,
  skyPhase,
  isVisible,
  placeItemId,
  onPlacementEnd,
  installCard,
}: GardenContentProps): ReactNode {
  const isAnimated = !useIsMotionReduced() && isVisible;
  const sessions = useAgentSessions().data ?? [];
  const [selection, setSelection] = useState<Selection>();
  if (selection && !isVisible) setSelection(undefined);
  const { placement, isSaving, startMove, placeOnPlot, endPlacement } = usePlacement(
    placeItemId,
    () => {
      setSelection(undefined);
      onPlacementEnd();
    },
  );
  const { highlight, playHighlight, skipHighlight } = useHighlight(
    isAnimated && !placement && !selection,
  );
  const { notice, addNotices, closeNotice } = useNotices();
  const hasNotice = notice !== undefined && !highlight && !placement && !selection;

  // A tick during placing could use the last seed, or fill the plot that the user is choosing.
  useAutomaticTick(garden, isVisible && !placement, (result, trigger) => {
    playHighlight(result.actions);
    addNotices(result, trigger);
  });

  useBackButton(selection !== undefined, () => setSelection(undefined));
  useBackButton(isVisible && placement !== undefined, endPlacement);

  function handleSelect(nextSelection: Selection): void {
    playSelectionHaptic();
    if (placement && nextSelection.type === 'plot') placeOnPlot(nextSelection.plotId);
    else setSelection(nextSelection);
  }

  function renderPanelContent(): ReactNode {
    if (placement) {
      return (
        <PlacementPrompt
          garden={garden}
          placement={placement}
          isSaving={isSaving}
          onCancel={endPlacement}
        />
      );
    }
    if (selection) {
      return (
        <SelectionDetails
          selection={selection}
          garden={garden}
          sessions={sessions}
          onMove={startMove}
          onClose={() => setSelection(undefined)}
        />
      );
    }
    return <Overview garden={garden} installCard={installCard} />;
  }

  return (
    <SceneClockProvider isRunning={isAnimated}>
      <View className="flex-1">
        <GardenScene
          garden={garden}
          viewport={viewport}
          sessions={sessions}
          lighting={getLighting(skyPhase, garden.weather)}
          highlight={highlight}
          selection={selection}
          isPlacing={placement !== undefined}
          hasNotice={hasNotice}
          onSelect={handleSelect}
        />
        {highlight && <SkipOverlay step={highlight.steps[0]} onSkip={skipHighlight} />}
        {hasNotice && <NoticeCard notice={notice} onClose={closeNotice} />}
      </View>
      <Panel>{renderPanelContent()}</Panel>
    </SceneClockProvider>
  );
}

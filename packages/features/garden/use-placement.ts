import { useState } from 'react';

import { usePlaceItem } from '@/packages/api/queries/garden';
import type { ItemId, Placement } from '@/packages/api/types';
import { playSuccessHaptic } from '@/packages/platform/haptics';

interface PlacementMode {
  /** The item that the next tap on a plot puts there. */
  placement: Placement | undefined;
  isSaving: boolean;
  startMove: (placement: Placement) => void;
  placeOnPlot: (plotId: number) => void;
  endPlacement: () => void;
}

/** Placing starts from the Decor screen, with `placeItemId`, or from a plot's Move button. */
export function usePlacement(placeItemId: ItemId | undefined, onEnd: () => void): PlacementMode {
  const [move, setMove] = useState<Placement>();
  const placeItem = usePlaceItem();
  const placement = placeItemId ? { itemId: placeItemId } : move;

  function endPlacement(): void {
    setMove(undefined);
    onEnd();
  }

  function placeOnPlot(plotId: number): void {
    if (!placement || placeItem.isPending) return;
    placeItem.mutate(
      { ...placement, plotId },
      {
        onSuccess() {
          playSuccessHaptic();
          endPlacement();
        },
      },
    );
  }

  return {
    placement,
    isSaving: placeItem.isPending,
    startMove: setMove,
    placeOnPlot,
    endPlacement,
  };
}

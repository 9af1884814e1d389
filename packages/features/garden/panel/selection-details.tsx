import type { ReactNode } from 'react';

import type { AgentSession, Garden, Placement } from '@/packages/api/types';

import type { Selection } from '../selection';

import { AgentDetails } from './agent-details';
import { DecorDetails } from './decor-details';
import { EmptyPlotDetails } from './empty-plot-details';
import { PlantDetails } from './plant-details';
import { SlimeDetails } from './slime-details';

interface SelectionDetailsProps {
  selection: Selection;
  garden: Garden;
  sessions: AgentSession[];
  onMove: (placement: Placement) => void;
  onClose: () => void;
}

export function SelectionDetails({
  selection,
  garden,
  sessions,
  onMove,
  onClose,
}: SelectionDetailsProps): ReactNode {
  if (selection.type === 'slime') return <SlimeDetails garden={garden} onClose={onClose} />;
  if (selection.type === 'agent') {
    const session = sessions.find(({ id }) => id === selection.session.id) ?? selection.session;
    return <AgentDetails session={session} onClose={onClose} />;
  }

  const plot = garden.plots[selection.plotId];
  if (plot.plantKind) {
    return <PlantDetails plot={plot} plantKind={plot.plantKind} onClose={onClose} />;
  }
  if (plot.decorItemId) {
    return (
      <DecorDetails plotId={plot.id} itemId={plot.decorItemId} onMove={onMove} onClose={onClose} />
    );
  }
  return <EmptyPlotDetails plotId={plot.id} onClose={onClose} />;
}

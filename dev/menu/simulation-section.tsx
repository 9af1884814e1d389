import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { Section } from '@/packages/components/ui/section';

import { callDevRoute } from '../dev-server';

import { DevError } from './dev-error';

interface SimulationSectionProps {
  userId: string;
  onClose: () => void;
}

export function SimulationSection({ userId, onClose }: SimulationSectionProps): ReactNode {
  const { mutate: runSimulation, error } = useMutation({
    mutationFn: (scenario: 'coding_run' | 'waiting') =>
      callDevRoute('/simulations', { userId, scenario }),
    onSuccess: onClose,
  });

  return (
    <Section title="Agents">
      <DevError error={error} />
      <ListGroup>
        <ListRow
          icon="terminal-outline"
          title="Simulate a coding run"
          onPress={() => runSimulation('coding_run')}
        />
        <ListRow
          icon="hand-left-outline"
          title="Simulate a waiting session"
          onPress={() => runSimulation('waiting')}
        />
      </ListGroup>
    </Section>
  );
}

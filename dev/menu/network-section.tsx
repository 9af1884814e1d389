import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { Section } from '@/packages/components/ui/section';
import { SegmentedControl } from '@/packages/components/ui/segmented-control';
import { Text } from '@/packages/components/ui/text';

import type { FakeNetwork } from '../fakes/fake-network';
import { SCENARIOS, type Scenario } from '../in-memory-server/in-memory-server';

const SERVER_OPTIONS = (['real', ...SCENARIOS] as const).map((value) => ({ value, label: value }));

interface NetworkSectionProps {
  network: FakeNetwork;
  scenario: Scenario | undefined;
  onRestart: (scenario?: Scenario) => void;
  onClose: () => void;
}

export function NetworkSection({
  network,
  scenario,
  onRestart,
  onClose,
}: NetworkSectionProps): ReactNode {
  function toggleNetwork(): void {
    network.setOnline(!network.isOnline);
    onClose();
  }

  return (
    <Section title="Server">
      <ListGroup>
        <ListRow
          icon="airplane-outline"
          title={network.isOnline ? 'Go offline' : 'Go online'}
          onPress={toggleNetwork}
        />
      </ListGroup>
      <SegmentedControl
        label="Server"
        options={SERVER_OPTIONS}
        value={scenario ?? 'real'}
        onChange={(value) => onRestart(value === 'real' ? undefined : value)}
      />
      <Text variant="caption">All but “real” run on the in-memory server.</Text>
    </Section>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { Section } from '@/packages/components/ui/section';
import { SegmentedControl } from '@/packages/components/ui/segmented-control';
import { Text } from '@/packages/components/ui/text';

import type { DevServices } from '../dev-services';
import { PURCHASE_BEHAVIORS, type PurchaseBehavior } from '../fakes/fake-billing';
import { FakeRealtimeService } from '../fakes/fake-realtime-service';

import { DevError } from './dev-error';

const BEHAVIOR_OPTIONS = PURCHASE_BEHAVIORS.map((value) => ({ value, label: value }));

interface StoreSectionProps {
  services: DevServices;
  userId: string;
  onClose: () => void;
}

export function StoreSection({ services, userId, onClose }: StoreSectionProps): ReactNode {
  const { billing, realtime } = services;
  const [behavior, setBehavior] = useState(billing.purchaseBehavior);
  const approval = useMutation({
    mutationFn: () => billing.approvePendingPurchase(),
    onSuccess: onClose,
  });
  const expiry = useMutation({
    mutationFn: () => billing.expirePurchases(userId),
    onSuccess() {
      // The in-memory server emits no events by itself.
      if (realtime instanceof FakeRealtimeService) {
        realtime.emitServerEvent('resource:change', { resources: ['subscription'] });
      }
      onClose();
    },
  });

  function changeBehavior(value: PurchaseBehavior): void {
    billing.setPurchaseBehavior(value);
    setBehavior(value);
  }

  return (
    <Section title="Store">
      <DevError error={approval.error ?? expiry.error} />
      <SegmentedControl
        label="Next purchase"
        options={BEHAVIOR_OPTIONS}
        value={behavior}
        onChange={changeBehavior}
      />
      <Text variant="caption">How the next purchase ends. “defer” leaves it pending.</Text>
      <ListGroup>
        {billing.pendingPurchase && (
          <ListRow
            icon="checkmark-circle-outline"
            title="Approve the pending purchase"
            onPress={approval.mutate}
          />
        )}
        <ListRow icon="hourglass-outline" title="Expire Pro" onPress={expiry.mutate} />
      </ListGroup>
    </Section>
  );
}

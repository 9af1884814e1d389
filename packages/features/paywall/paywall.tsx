import { useState, type ReactNode } from 'react';

import { useUser } from '@/packages/api/queries/user';
import type { ItemId } from '@/packages/api/types';

import { OfferView } from './offer-view';
import type { ProBenefit } from './pro-benefit';
import { SubscriberView } from './subscriber-view';
import { useShowcase } from './use-showcase';

interface PaywallProps {
  /** The benefit whose lock opened the paywall. It selects the headline. */
  benefit?: ProBenefit;
  /** The locked item that opened the paywall. The scene starts with it. */
  itemId?: ItemId;
}

export function Paywall({ benefit, itemId }: PaywallProps): ReactNode {
  const { isPro } = useUser();
  const [wasProOnMount] = useState(isPro);
  const showcase = useShowcase(itemId);

  if (isPro) return <SubscriberView showcase={showcase} isNew={!wasProOnMount} />;
  return <OfferView showcase={showcase} benefit={benefit} />;
}

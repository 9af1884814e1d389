import { useState, type ReactNode } from 'react';

import { useUser } from '@/packages/api/queries/user';

import { OfferView } from './offer-view';
import { SubscriberView } from './subscriber-view';

export function Paywall(): ReactNode {
  const { isPro } = useUser();
  const [wasProOnMount] = useState(isPro);

  return isPro ? <SubscriberView isNew={!wasProOnMount} /> : <OfferView />;
}

import type { ReactNode } from 'react';

import { Paywall } from '@/packages/features/paywall/paywall';

export function PaywallScreen(): ReactNode {
  return <Paywall />;
}

import type { ReactNode } from 'react';

import { Paywall } from '@/packages/features/paywall/paywall';
import { usePurchaseSync } from '@/packages/features/paywall/use-purchase-sync';
import { useWidgetSync } from '@/packages/features/widgets/use-widget-sync';

import type { StackScreens } from './routes';

export const proScreens: StackScreens = { Paywall };

export function ProEffects(): ReactNode {
  usePurchaseSync();
  useWidgetSync();
  return null;
}

import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Paywall } from '@/packages/features/paywall/paywall';

import type { StackParamList } from '../navigation/routes';

export function PaywallScreen(): ReactNode {
  const { params } = useRoute<RouteProp<StackParamList, 'Paywall'>>();
  return <Paywall benefit={params?.benefit} itemId={params?.itemId} />;
}

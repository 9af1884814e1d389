import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Offer } from '@/packages/platform/billing/billing';
import { useServices } from '@/packages/platform/services';

import { getMonthlyPrice } from './pricing';

/** The store's offers, lowest monthly price first. */
export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    select: (offers) =>
      [...offers].sort((first, second) => getMonthlyPrice(first) - getMonthlyPrice(second)),
    // A cached price could differ from the one that the store charges.
    gcTime: 0,
  });
}

import type { PlanId } from '@/packages/api/types';
import type { Offer } from '@/packages/platform/billing/billing';

export const MONTHS_PER_PERIOD: Record<PlanId, number> = {
  mossbit_pro_monthly: 1,
  mossbit_pro_annual: 12,
};

export function getMonthlyPrice({ planId, price }: Offer): number {
  return price / MONTHS_PER_PERIOD[planId];
}

export function formatMonthlyPrice(offer: Offer, language: string): string {
  const options = { style: 'currency', currency: offer.currencyCode } as const;
  return getMonthlyPrice(offer).toLocaleString(language, options);
}

/** Compares with the highest monthly price in `offers`. Rounds down, so it never overstates. */
export function calculateSavingsPercent(offer: Offer, offers: Offer[]): number {
  const highestPrice = Math.max(...offers.map(getMonthlyPrice));
  return Math.floor((100 * (highestPrice - getMonthlyPrice(offer))) / highestPrice);
}

import type { PlanId, Purchase } from '@/packages/api/types';

export interface Offer {
  planId: PlanId;
  /** The price as the store formats it. */
  displayPrice: string;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'pending' | 'canceled' };

export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(planId: PlanId, userId: string): Promise<PurchaseResult>;
  restore(): Promise<Purchase | null>;
  getEntitlement(): Promise<Purchase | null>;
}

import type { Transport } from '@/packages/api/client';
import type { Purchase } from '@/packages/api/types';
import type { Billing, Offer, PurchaseResult } from '@/packages/platform/billing/billing';

export class FakeBilling implements Billing {
  readonly transport: Transport;

  constructor(transport: Transport) {
    this.transport = transport;
  }

  async getOffers(): Promise<Offer[]> {
    return [
      { planId: 'mossbit_pro_monthly', displayPrice: '$3.99' },
      { planId: 'mossbit_pro_annual', displayPrice: '$29.99' },
    ];
  }

  async purchase(): Promise<PurchaseResult> {
    return { status: 'canceled' };
  }

  async restore(): Promise<Purchase | null> {
    return null;
  }

  async getEntitlement(): Promise<Purchase | null> {
    return null;
  }
}

import type { Transport } from '@/packages/api/client';
import { planIdValues, type PlanId } from '@/packages/api/types';
import { i18n } from '@/packages/lib/i18n';
import type {
  Billing,
  Offer,
  PurchaseResult,
  RestoreResult,
  StorePurchase,
} from '@/packages/platform/billing/billing';

export const PURCHASE_BEHAVIORS = ['succeed', 'cancel', 'defer', 'fail'] as const;

export type PurchaseBehavior = (typeof PURCHASE_BEHAVIORS)[number];

const PRICES_BY_LANGUAGE: Record<string, { currency: string } & Record<PlanId, number>> = {
  en: { currency: 'USD', mossbit_pro_monthly: 3.99, mossbit_pro_annual: 29.99 },
  ko: { currency: 'KRW', mossbit_pro_monthly: 5500, mossbit_pro_annual: 39_000 },
  ja: { currency: 'JPY', mossbit_pro_monthly: 600, mossbit_pro_annual: 4500 },
};

/** A store whose purchases live behind the `/dev/purchases` routes of either server. */
export class FakeBilling implements Billing {
  readonly platform = 'ios';
  /** What happens in the store's payment sheet. `cancel` also dismisses its password prompt. */
  purchaseBehavior: PurchaseBehavior = 'succeed';
  pendingPurchase: { userId: string; planId: PlanId } | undefined;
  settingsOpenCount = 0;
  readonly finishedTokens = new Set<string>();

  private readonly transport: Transport;
  private readonly listeners = new Set<() => void>();

  constructor(transport: Transport) {
    this.transport = transport;
  }

  async getOffers(): Promise<Offer[]> {
    // The request makes the offline, loading and error scenarios apply to the store too.
    await this.sendRequest('/health');
    const { currency, ...prices } = PRICES_BY_LANGUAGE[i18n.language] ?? PRICES_BY_LANGUAGE.en;
    return planIdValues.map((planId) => ({
      planId,
      displayPrice: prices[planId].toLocaleString(i18n.language, { style: 'currency', currency }),
      price: prices[planId],
      currencyCode: currency,
    }));
  }

  async purchase(planId: PlanId, userId: string): Promise<PurchaseResult> {
    switch (this.purchaseBehavior) {
      case 'succeed':
        return { status: 'purchased', purchase: await this.createPurchase(planId, userId) };
      case 'cancel':
        return { status: 'canceled' };
      case 'defer':
        this.pendingPurchase = { userId, planId };
        return { status: 'pending' };
      case 'fail':
        throw new Error('purchaseBehavior is "fail"');
    }
  }

  async restore(userId: string): Promise<RestoreResult> {
    const purchase = await this.getEntitlement(userId);
    if (purchase) return { status: 'restored', purchase };
    return { status: this.purchaseBehavior === 'cancel' ? 'canceled' : 'notFound' };
  }

  async getEntitlement(userId: string): Promise<StorePurchase | null> {
    const response = await this.sendRequest(`/dev/purchases?userId=${userId}`);
    const latest: { purchaseToken: string } | undefined = (await response.json()).at(-1);
    return latest ? this.convertToken(latest.purchaseToken) : null;
  }

  async finishPurchase({ purchaseToken }: StorePurchase): Promise<void> {
    this.finishedTokens.add(purchaseToken);
  }

  async openSubscriptionSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  addPurchaseListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setPurchaseBehavior(behavior: PurchaseBehavior): void {
    this.purchaseBehavior = behavior;
  }

  /** Records a payment in the store without telling the app. */
  async createPurchase(planId: PlanId, userId: string): Promise<StorePurchase> {
    const response = await this.sendRequest('/dev/purchases', { userId, planId });
    return this.convertToken((await response.json()).purchaseToken);
  }

  async approvePendingPurchase(): Promise<void> {
    if (!this.pendingPurchase) throw new Error('no purchase is pending');
    await this.createPurchase(this.pendingPurchase.planId, this.pendingPurchase.userId);
    this.pendingPurchase = undefined;
    this.listeners.forEach((listener) => listener());
  }

  async expirePurchases(userId: string): Promise<void> {
    await this.sendRequest('/dev/purchases/expire', { userId });
  }

  private convertToken(purchaseToken: string): StorePurchase {
    const isFinished = this.finishedTokens.has(purchaseToken);
    return { platform: this.platform, purchaseToken, isFinished };
  }

  /** Sends GET without a `body`, and POST with one. */
  private async sendRequest(path: string, body?: object): Promise<Response> {
    const headers = { 'Content-Type': 'application/json' };
    const options = body && { method: 'POST', headers, body: JSON.stringify(body) };
    const request = new Request(this.transport.apiUrl + path, options);
    const response = await this.transport.fetch(request, { signal: new AbortController().signal });
    if (!response.ok) throw new Error(`${path} returned ${response.status}`);
    return response;
  }
}

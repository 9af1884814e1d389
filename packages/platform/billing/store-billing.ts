import { Linking } from 'react-native';

import type { StoreBillingModule, StoreOffer, StoreTransaction } from '@/modules/store-billing';
import { planIdValues, type MobilePlatform, type PlanId } from '@/packages/api/types';

import type { Billing, Offer, PurchaseResult, RestoreResult, StorePurchase } from './billing';

const SUBSCRIPTION_SETTINGS_URLS: Record<MobilePlatform, string> = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

/** Prefers the user's own transactions, and among those one that the server may not know yet. */
function selectTransaction(
  transactions: StoreTransaction[],
  userId: string,
): StoreTransaction | undefined {
  const paid = transactions.filter(({ isPending }) => !isPending);
  const paidByUser = paid.filter(({ accountId }) => !accountId || accountId === userId);
  return paidByUser.find(({ isFinished }) => !isFinished) ?? paidByUser.at(0) ?? paid.at(0);
}

export class StoreBilling implements Billing {
  readonly platform: MobilePlatform;

  private readonly store: StoreBillingModule;

  constructor(store: StoreBillingModule, platform: MobilePlatform) {
    this.store = store;
    this.platform = platform;
  }

  async getOffers(): Promise<Offer[]> {
    const offers = await this.getBaseOffers(planIdValues);
    return offers.map(({ productId, displayPrice, price, currencyCode }) => ({
      planId: productId as PlanId,
      displayPrice,
      price,
      currencyCode,
    }));
  }

  async purchase(planId: PlanId, userId: string): Promise<PurchaseResult> {
    // Google Play would sell the other plan as a second subscription.
    const transactions = await this.store.getTransactions();
    if (transactions.some(({ isPending }) => isPending)) return { status: 'pending' };

    const [{ offerToken = null }] = await this.getBaseOffers([planId]);
    const { status, transaction } = await this.store.purchase(planId, userId, offerToken);
    if (status === 'canceled') return { status };
    if (status === 'pending' || transaction?.isPending) return { status: 'pending' };

    const purchase = transaction
      ? this.convertTransaction(transaction)
      : await this.getEntitlement(userId);
    if (!purchase) throw new Error(`purchase of ${planId} is ${status} but has no transaction`);
    return { status: 'purchased', purchase };
  }

  async restore(userId: string): Promise<RestoreResult> {
    let isCanceled = false;
    try {
      isCanceled = this.platform === 'ios' && (await this.store.syncTransactions()) === 'canceled';
    } catch (error) {
      // A subscription that is already on the phone needs no refresh.
      if (!(await this.getEntitlement(userId))) throw error;
    }
    const purchase = await this.getEntitlement(userId);
    if (purchase) return { status: 'restored', purchase };
    return { status: isCanceled ? 'canceled' : 'notFound' };
  }

  async getEntitlement(userId: string): Promise<StorePurchase | null> {
    const transaction = selectTransaction(await this.store.getTransactions(), userId);
    return transaction ? this.convertTransaction(transaction) : null;
  }

  async finishPurchase({ purchaseToken }: StorePurchase): Promise<void> {
    // The server acknowledges Google Play's purchases.
    if (this.platform === 'ios') await this.store.finishTransactions(purchaseToken);
  }

  async openSubscriptionSettings(): Promise<void> {
    await Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[this.platform]);
  }

  addPurchaseListener(listener: () => void): () => void {
    const subscription = this.store.addListener('onTransactionsChange', listener);
    return () => subscription.remove();
  }

  /** Leaves out promotional offers, whose terms the paywall does not show. */
  private async getBaseOffers(planIds: readonly PlanId[]): Promise<StoreOffer[]> {
    const offers = (await this.store.getOffers(planIds)).filter(({ offerId }) => !offerId);
    if (offers.length === 0) throw new Error(`the store has no offer for ${planIds.join(', ')}`);
    return offers;
  }

  private convertTransaction({ token, isFinished }: StoreTransaction): StorePurchase {
    return { platform: this.platform, purchaseToken: token, isFinished };
  }
}

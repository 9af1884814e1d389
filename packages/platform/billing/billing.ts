import type { MobilePlatform, PlanId, Purchase } from '@/packages/api/types';

export interface Offer {
  planId: PlanId;
  /** The price as the store formats it. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export interface StorePurchase extends Purchase {
  /** False until the store has been told that the purchase was delivered. */
  isFinished: boolean;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'canceled' };

export type RestoreResult =
  { status: 'restored'; purchase: StorePurchase } | { status: 'notFound' | 'canceled' };

/** The phone's app store. A purchase grants nothing until the server has verified it. */
export interface Billing {
  readonly platform: MobilePlatform;
  /** Resolves to at least one offer. */
  getOffers(): Promise<Offer[]>;
  purchase(planId: PlanId, userId: string): Promise<PurchaseResult>;
  /** Like `getEntitlement`, after a refresh that may ask for the store's password. */
  restore(userId: string): Promise<RestoreResult>;
  /** The store account's subscription, preferring one that `userId` paid for. Shows no prompt. */
  getEntitlement(userId: string): Promise<StorePurchase | null>;
  /** Call it only after the server has recorded `purchase`. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  /** Reports changes outside `purchase`, such as an approved payment. Returns its remover. */
  addPurchaseListener(listener: () => void): () => void;
}

import { Linking } from 'react-native';

import { StoreBilling } from './store-billing';

const USER_ID = '3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d';
const PLAN_ID = 'mossbit_pro_annual';
const PRICE = { displayPrice: '$29.99', price: 29.99, currencyCode: 'USD' };
const BASE_OFFER = { productId: PLAN_ID, offerId: null, offerToken: 'base', ...PRICE };
const TRIAL_OFFER = { ...BASE_OFFER, offerId: 'trial', offerToken: 'trial' };
const TRANSACTION = { token: 'token-1', accountId: USER_ID, isPending: false, isFinished: false };

function createBilling({
  platform = 'android',
  offers = [TRIAL_OFFER, BASE_OFFER],
  transactions = [],
  result = { status: 'completed', transaction: TRANSACTION },
} = {}) {
  const store = {
    getOffers: jest.fn(async () => offers),
    purchase: jest.fn(async () => result),
    getTransactions: jest.fn(async () => transactions),
    syncTransactions: jest.fn(),
    finishTransactions: jest.fn(),
    addListener: jest.fn(),
  };
  return { store, billing: new StoreBilling(store, platform) };
}

describe('getOffers', () => {
  it('leaves out promotional offers', async () => {
    const { billing } = createBilling();

    expect(await billing.getOffers()).toEqual([{ planId: PLAN_ID, ...PRICE }]);
  });

  it('fails when the store sells no plan', async () => {
    const { billing } = createBilling({ offers: [] });

    await expect(billing.getOffers()).rejects.toThrow('the store has no offer');
  });
});

describe('purchase', () => {
  it('buys the base plan in the name of the user', async () => {
    const { billing, store } = createBilling();

    const result = await billing.purchase(PLAN_ID, USER_ID);

    expect(store.purchase).toHaveBeenCalledWith(PLAN_ID, USER_ID, 'base');
    expect(result).toEqual({
      status: 'purchased',
      purchase: { platform: 'android', purchaseToken: 'token-1', isFinished: false },
    });
  });

  it.each([
    ['a canceled payment', 'canceled', { status: 'canceled' }],
    ['Ask to Buy', 'pending', { status: 'pending' }],
    [
      'a cash payment',
      'pending',
      { status: 'completed', transaction: { ...TRANSACTION, isPending: true } },
    ],
  ])('reports %s as %s', async (_name, expected, result) => {
    const { billing } = createBilling({ result });

    expect(await billing.purchase(PLAN_ID, USER_ID)).toEqual({ status: expected });
  });

  it('starts no second purchase while one is pending', async () => {
    const { billing, store } = createBilling({
      transactions: [{ ...TRANSACTION, isPending: true }],
    });

    expect(await billing.purchase(PLAN_ID, USER_ID)).toEqual({ status: 'pending' });
    expect(store.purchase).not.toHaveBeenCalled();
  });

  it('returns the subscription that the store account already owns', async () => {
    const { billing } = createBilling({
      transactions: [TRANSACTION],
      result: { status: 'already_owned' },
    });

    expect(await billing.purchase(PLAN_ID, USER_ID)).toMatchObject({
      purchase: { purchaseToken: 'token-1' },
    });
  });
});

describe('getEntitlement', () => {
  it('ignores a pending payment', async () => {
    const { billing } = createBilling({ transactions: [{ ...TRANSACTION, isPending: true }] });

    expect(await billing.getEntitlement(USER_ID)).toBeNull();
  });

  it.each([
    ['a finished one', { isFinished: true }],
    ['another account’s', { accountId: 'another-user' }],
  ])('prefers the user’s unfinished transaction to %s', async (_name, overrides) => {
    const transactions = [{ ...TRANSACTION, token: 'token-0', ...overrides }, TRANSACTION];
    const { billing } = createBilling({ transactions });

    expect(await billing.getEntitlement(USER_ID)).toMatchObject({ purchaseToken: 'token-1' });
  });

  it('returns another account’s subscription, since that account may be deleted', async () => {
    const { billing } = createBilling({
      transactions: [{ ...TRANSACTION, accountId: 'another-user' }],
    });

    expect(await billing.getEntitlement(USER_ID)).toMatchObject({ purchaseToken: 'token-1' });
  });
});

describe('restore', () => {
  it.each([
    { syncStatus: 'completed', transactions: [], expected: 'notFound' },
    { syncStatus: 'canceled', transactions: [], expected: 'canceled' },
    { syncStatus: 'canceled', transactions: [TRANSACTION], expected: 'restored' },
  ])('is $expected after a $syncStatus refresh', async ({ syncStatus, transactions, expected }) => {
    const { billing, store } = createBilling({ platform: 'ios', transactions });
    store.syncTransactions.mockResolvedValue(syncStatus);

    expect(await billing.restore(USER_ID)).toMatchObject({ status: expected });
  });
});

describe('restore after a failed App Store refresh', () => {
  it('returns the subscription that is already on the phone', async () => {
    const { billing, store } = createBilling({ platform: 'ios', transactions: [TRANSACTION] });
    store.syncTransactions.mockRejectedValue(new Error('offline'));

    expect(await billing.restore(USER_ID)).toMatchObject({
      purchase: { purchaseToken: 'token-1' },
    });
  });

  it('fails instead of reporting that there is no subscription', async () => {
    const { billing, store } = createBilling({ platform: 'ios' });
    store.syncTransactions.mockRejectedValue(new Error('offline'));

    await expect(billing.restore(USER_ID)).rejects.toThrow('offline');
  });
});

describe.each([
  { platform: 'ios', callCount: 1, url: 'https://apps.apple.com/account/subscriptions' },
  { platform: 'android', callCount: 0, url: 'https://play.google.com/store/account/subscriptions' },
])('on $platform', ({ platform, callCount, url }) => {
  it(`restores with ${callCount} calls to syncTransactions`, async () => {
    const { billing, store } = createBilling({ platform });

    await billing.restore(USER_ID);

    expect(store.syncTransactions).toHaveBeenCalledTimes(callCount);
  });

  it(`finishes with ${callCount} calls to finishTransactions`, async () => {
    const { billing, store } = createBilling({ platform });

    await billing.finishPurchase({ platform, purchaseToken: 'token-1', isFinished: false });

    expect(store.finishTransactions).toHaveBeenCalledTimes(callCount);
  });

  it('opens the store’s subscription settings', async () => {
    await createBilling({ platform }).billing.openSubscriptionSettings();

    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  });
});

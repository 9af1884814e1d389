import { getErrorCode, isTransientError } from '@/packages/api/api-error';
import { useVerifyPurchase } from '@/packages/api/queries/subscription';
import type { StorePurchase } from '@/packages/platform/billing/billing';
import { useServices } from '@/packages/platform/services';

/** An `unverified` purchase stays unfinished in the store, so it is delivered again later. */
export type DeliveryStatus = 'active' | 'expired' | 'unverified';

/** Returns a function that has the server verify a purchase, and then finishes it in the store. */
export function useDeliverPurchase(): (purchase: StorePurchase) => Promise<DeliveryStatus> {
  const { billing } = useServices();
  const verifyPurchase = useVerifyPurchase();

  return async (purchase) => {
    try {
      const { isPro } = await verifyPurchase.mutateAsync(purchase);
      await billing.finishPurchase(purchase);
      return isPro ? 'active' : 'expired';
    } catch (error) {
      if (isTransientError(error) || getErrorCode(error) === 'store_unavailable') {
        return 'unverified';
      }
      throw error;
    }
  };
}

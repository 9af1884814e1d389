import { useMutation } from '@tanstack/react-query';

import { useUser } from '@/packages/api/queries/user';
import type { PlanId } from '@/packages/api/types';
import { playSuccessHaptic } from '@/packages/platform/haptics';
import { useServices } from '@/packages/platform/services';

import { useDeliverPurchase, type DeliveryStatus } from './use-deliver-purchase';

export type CheckoutOutcome =
  DeliveryStatus | 'pending' | 'canceled' | 'nothingToRestore' | 'restoreCanceled';

type CheckoutRequest = { kind: 'purchase'; planId: PlanId } | { kind: 'restore' };

export interface Checkout {
  purchasePlan: (planId: PlanId) => void;
  restorePurchase: () => void;
  runningRequest: CheckoutRequest['kind'] | undefined;
  /** The latest request ends with either an `outcome` or an `error`. */
  outcome: CheckoutOutcome | undefined;
  error: Error | null;
}

export function useCheckout(): Checkout {
  const { billing } = useServices();
  const userId = useUser().id;
  const deliverPurchase = useDeliverPurchase();

  async function purchasePlan(planId: PlanId): Promise<CheckoutOutcome> {
    // Delivering an earlier purchase first prevents a second charge.
    const earlierPurchase = await billing.getEntitlement(userId);
    const earlierStatus = earlierPurchase && (await deliverPurchase(earlierPurchase));
    if (earlierStatus && earlierStatus !== 'expired') return earlierStatus;

    const result = await billing.purchase(planId, userId);
    return result.status === 'purchased' ? deliverPurchase(result.purchase) : result.status;
  }

  async function restorePurchase(): Promise<CheckoutOutcome> {
    const result = await billing.restore(userId);
    if (result.status === 'restored') return deliverPurchase(result.purchase);
    return result.status === 'canceled' ? 'restoreCanceled' : 'nothingToRestore';
  }

  const { mutate, isPending, variables, data, error } = useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: (request: CheckoutRequest) =>
      request.kind === 'purchase' ? purchasePlan(request.planId) : restorePurchase(),
    onSuccess(outcome) {
      if (outcome === 'active') playSuccessHaptic();
    },
  });

  return {
    purchasePlan: (planId) => mutate({ kind: 'purchase', planId }),
    restorePurchase: () => mutate({ kind: 'restore' }),
    runningRequest: isPending ? variables.kind : undefined,
    outcome: data,
    error,
  };
}

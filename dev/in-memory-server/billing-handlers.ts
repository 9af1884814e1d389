import type { Entitlement, PlanId } from '@/packages/api/types';
import { MONTHS_PER_PERIOD } from '@/packages/features/paywall/pricing';

import type { Handlers, ServerState } from './handler-types';
import { createItems } from './item-fixtures';

const PURCHASE = { purchaseToken: 'in-memory-purchase' };

function createEntitlement(planId: PlanId): Entitlement {
  const expiry = new Date();
  expiry.setMonth(expiry.getMonth() + MONTHS_PER_PERIOD[planId]);
  return { isPro: true, planId, platform: 'ios', expiresAt: expiry.toISOString(), willRenew: true };
}

function unequipProItems(state: ServerState): void {
  for (const { type, proOnly, equipped } of createItems(state)) {
    if (proOnly && equipped) state.user.slime = { ...state.user.slime, [type]: undefined };
  }
}

export function createBillingHandlers(state: ServerState): Handlers {
  let purchasedPlanId: PlanId | undefined;

  function getEntitlement(): Entitlement {
    if (!state.user.isPro) return { isPro: false };
    return createEntitlement(purchasedPlanId ?? 'mossbit_pro_annual');
  }

  // The routes that `FakeBilling` calls on the dev server.
  const storeHandlers = {
    'GET /health': () => ({ status: 'ok' as const }),
    'GET /dev/purchases': () => (purchasedPlanId ? [PURCHASE] : []),
    'POST /dev/purchases': ({ body }: { body: { planId: PlanId } }) => {
      purchasedPlanId = body.planId;
      return PURCHASE;
    },
    'POST /dev/purchases/expire': () => {
      unequipProItems(state);
      purchasedPlanId = undefined;
      state.user.isPro = false;
      return getEntitlement();
    },
  };

  return {
    ...storeHandlers,
    'GET /subscription': getEntitlement,
    'POST /subscription': () => {
      state.user.isPro = purchasedPlanId !== undefined;
      return getEntitlement();
    },
  };
}

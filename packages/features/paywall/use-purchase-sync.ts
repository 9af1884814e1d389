import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/packages/api/connection-status';
import { useEntitlement } from '@/packages/api/queries/subscription';
import { useUser } from '@/packages/api/queries/user';
import { useIsForeground } from '@/packages/api/use-is-foreground';
import { useServices } from '@/packages/platform/services';

import { useDeliverPurchase } from './use-deliver-purchase';

/**
 * Delivers a purchase that the server has not recorded: on start, on return to the app, on
 * reconnection, and whenever the store reports a change.
 */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const user = useUser();
  const isPro = useEntitlement().data?.isPro ?? user.isPro;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const deliverPurchase = useDeliverPurchase();

  const { mutate: syncPurchase } = useMutation({
    meta: { suppressErrorToast: true },
    async mutationFn() {
      const purchase = await billing.getEntitlement(user.id);
      if (purchase && (!purchase.isFinished || !isPro)) await deliverPurchase(purchase);
    },
  });

  useEffect(() => {
    if (isOnline && isForeground) syncPurchase();
  }, [isOnline, isForeground, syncPurchase]);

  useEffect(() => billing.addPurchaseListener(() => syncPurchase()), [billing, syncPurchase]);
}

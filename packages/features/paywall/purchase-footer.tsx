import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/packages/components/ui/banner';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';
import type { Offer } from '@/packages/platform/billing/billing';

import type { Checkout } from './use-checkout';

interface PurchaseFooterProps {
  offersQuery: UseQueryResult<Offer[]>;
  offer: Offer | undefined;
  checkout: Checkout;
}

export function PurchaseFooter({ offersQuery, offer, checkout }: PurchaseFooterProps): ReactNode {
  const { t } = useTranslation();

  if (offersQuery.isLoading) {
    return (
      <Button
        variant="secondary"
        isLoading
        label={t('paywall.loadingPrices')}
        onPress={offersQuery.refetch}
      />
    );
  }
  if (!offer) {
    return (
      <>
        <Banner icon="cloud-offline-outline" message={t('paywall.pricesUnavailable')} />
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={offersQuery.refetch}
        />
      </>
    );
  }

  const isPaid = checkout.outcome === 'unverified';
  return (
    <>
      <Button
        label={t(isPaid ? 'paywall.checkAgain' : 'paywall.subscribe')}
        isLoading={checkout.runningRequest === 'purchase'}
        isDisabled={checkout.runningRequest === 'restore'}
        onPress={() => checkout.purchasePlan(offer.planId)}
      />
      {!isPaid && (
        <Text variant="caption" className="text-center">
          {t(`paywall.plans.${offer.planId}.terms`, { price: offer.displayPrice })}
        </Text>
      )}
    </>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/packages/components/ui/banner';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';
import type { Offer } from '@/packages/platform/billing/billing';

import { MAX_PINNED_FONT_SCALE } from './paywall-frame';
import type { Checkout, CheckoutOutcome } from './use-checkout';

function getButtonKey(outcome?: CheckoutOutcome): 'waiting' | 'checkAgain' | 'subscribe' {
  if (outcome === 'pending') return 'waiting';
  return outcome === 'unverified' ? 'checkAgain' : 'subscribe';
}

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
        <Banner
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          icon="cloud-offline-outline"
          message={t('paywall.pricesUnavailable')}
        />
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={offersQuery.refetch}
        />
      </>
    );
  }

  const { outcome, runningRequest } = checkout;
  return (
    <>
      <Button
        label={t(`paywall.${getButtonKey(outcome)}`)}
        isLoading={runningRequest === 'purchase'}
        isDisabled={runningRequest === 'restore' || outcome === 'pending'}
        onPress={() => checkout.purchasePlan(offer.planId)}
      />
      {outcome !== 'unverified' && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          className="text-center"
        >
          {t(`paywall.plans.${offer.planId}.terms`, { price: offer.displayPrice })}
        </Text>
      )}
    </>
  );
}

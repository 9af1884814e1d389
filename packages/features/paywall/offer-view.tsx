import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanId } from '@/packages/api/types';
import { LegalLinks } from '@/packages/components/legal-links';
import { Button } from '@/packages/components/ui/button';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';
import { useServices } from '@/packages/platform/services';

import { BenefitList } from './benefit-list';
import { CheckoutNotice } from './checkout-notice';
import { PaywallFrame } from './paywall-frame';
import { PlanSelector } from './plan-selector';
import { PurchaseFooter } from './purchase-footer';
import { useCheckout } from './use-checkout';
import { useOffers } from './use-offers';

/** The paywall of a user without Pro. */
export function OfferView(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const checkout = useCheckout();
  const offersQuery = useOffers();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();

  const offers = offersQuery.data ?? [];
  const offer = offers.find(({ planId }) => planId === selectedPlanId) ?? offers.at(0);

  return (
    <PaywallFrame
      title={t('paywall.title')}
      subtitle={t('paywall.subtitle')}
      footer={
        <>
          <CheckoutNotice checkout={checkout} />
          <PurchaseFooter offersQuery={offersQuery} offer={offer} checkout={checkout} />
        </>
      }
    >
      <BenefitList />
      {offer && <PlanSelector offers={offers} value={offer.planId} onChange={setSelectedPlanId} />}
      {offersQuery.isLoading && (
        <View className="mt-2 flex-row gap-3">
          <Skeleton className="h-24 flex-1" />
          <Skeleton className="h-24 flex-1" />
        </View>
      )}
      <View className="gap-1">
        <Button
          variant="ghost"
          size="compact"
          label={t('paywall.restore')}
          isLoading={checkout.runningRequest === 'restore'}
          isDisabled={checkout.runningRequest === 'purchase'}
          onPress={checkout.restorePurchase}
        />
        <Text variant="caption" className="text-center">
          {t(`paywall.renewalTerms.${billing.platform}`)}
        </Text>
        <LegalLinks />
      </View>
    </PaywallFrame>
  );
}

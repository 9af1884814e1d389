import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanId } from '@/packages/api/types';
import { LegalLinks } from '@/packages/components/legal-links';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';
import { useServices } from '@/packages/platform/services';

import { BenefitList } from './benefit-list';
import { CheckoutNotice } from './checkout-notice';
import { ItemCarousel } from './item-carousel';
import { PaywallFrame } from './paywall-frame';
import { PlanSelector, PlanSkeleton } from './plan-selector';
import type { ProBenefit } from './pro-benefit';
import { PurchaseFooter } from './purchase-footer';
import { useCheckout } from './use-checkout';
import { useOffers } from './use-offers';
import type { Showcase } from './use-showcase';

interface OfferViewProps {
  showcase: Showcase;
  benefit: ProBenefit | undefined;
}

/** The paywall of a user without Pro. The plans stay in the footer where it has room for them. */
export function OfferView({ showcase, benefit }: OfferViewProps): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isCompact = useIsCompactHeight();
  const checkout = useCheckout();
  const offersQuery = useOffers();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();

  const offers = offersQuery.data ?? [];
  const offer = offers.find(({ planId }) => planId === selectedPlanId) ?? offers.at(0);

  const plans = offersQuery.isLoading ? (
    <PlanSkeleton />
  ) : (
    offer && <PlanSelector offers={offers} value={offer.planId} onChange={setSelectedPlanId} />
  );

  return (
    <PaywallFrame
      showcase={showcase}
      title={t(`paywall.headlines.${benefit ?? 'general'}.title`)}
      subtitle={t(`paywall.headlines.${benefit ?? 'general'}.subtitle`)}
      footer={
        <>
          {!isCompact && plans}
          <CheckoutNotice checkout={checkout} />
          <PurchaseFooter offersQuery={offersQuery} offer={offer} checkout={checkout} />
        </>
      }
    >
      {isCompact && plans}
      <ItemCarousel showcase={showcase} />
      <BenefitList />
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

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '@/packages/api/queries/subscription';
import { LegalLinks } from '@/packages/components/legal-links';
import { QueryView } from '@/packages/components/query-view';
import { Button } from '@/packages/components/ui/button';
import { Skeleton } from '@/packages/components/ui/skeleton';

import { BenefitList } from './benefit-list';
import { PaywallFrame } from './paywall-frame';
import { SubscriptionCard } from './subscription-card';

/** The paywall of a user with Pro. `isNew` means that Pro began while it was open. */
export function SubscriberView({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlementQuery = useEntitlement();

  return (
    <PaywallFrame
      title={t(isNew ? 'paywall.welcome.title' : 'paywall.title')}
      subtitle={t(isNew ? 'paywall.welcome.subtitle' : 'paywall.subscriber.subtitle')}
      footer={
        <Button label={t(isNew ? 'common.continue' : 'common.done')} onPress={navigation.goBack} />
      }
    >
      <QueryView query={entitlementQuery} skeleton={<Skeleton className="h-32" />}>
        {(entitlement) => <SubscriptionCard entitlement={entitlement} />}
      </QueryView>
      <BenefitList />
      <LegalLinks />
    </PaywallFrame>
  );
}

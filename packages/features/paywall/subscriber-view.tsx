import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '@/packages/api/queries/subscription';
import { LegalLinks } from '@/packages/components/legal-links';
import { QueryView } from '@/packages/components/query-view';
import { Button } from '@/packages/components/ui/button';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { useAnnouncement } from '@/packages/lib/use-announcement';

import { BenefitList } from './benefit-list';
import { ItemCarousel } from './item-carousel';
import { PaywallFrame } from './paywall-frame';
import { SubscriptionCard } from './subscription-card';
import type { Showcase } from './use-showcase';

interface SubscriberViewProps {
  showcase: Showcase;
  /** Whether Pro began while the paywall was open. */
  isNew: boolean;
}

/** The paywall of a user with Pro. */
export function SubscriberView({ showcase, isNew }: SubscriberViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlementQuery = useEntitlement();
  useAnnouncement(isNew ? t('paywall.welcome.title') : undefined);

  return (
    <PaywallFrame
      showcase={showcase}
      title={t(isNew ? 'paywall.welcome.title' : 'paywall.subscriber.title')}
      subtitle={t(isNew ? 'paywall.welcome.subtitle' : 'paywall.subscriber.subtitle')}
      footer={
        <Button label={t(isNew ? 'common.continue' : 'common.done')} onPress={navigation.goBack} />
      }
    >
      <QueryView isInline query={entitlementQuery} skeleton={<Skeleton className="h-32" />}>
        {(entitlement) => <SubscriptionCard entitlement={entitlement} />}
      </QueryView>
      <ItemCarousel showcase={showcase} />
      <BenefitList />
      <LegalLinks />
    </PaywallFrame>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Entitlement } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { Card } from '@/packages/components/ui/card';
import { Chip } from '@/packages/components/ui/chip';
import { Text } from '@/packages/components/ui/text';
import { useServices } from '@/packages/platform/services';

export function SubscriptionCard({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t, i18n } = useTranslation();
  const { billing } = useServices();
  const { planId, platform, expiresAt, willRenew } = entitlement;

  if (!planId || !expiresAt) return null;
  const date = new Date(expiresAt).toLocaleDateString(i18n.language, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text variant="subheading">{t(`paywall.plans.${planId}.fullName`)}</Text>
          <Text variant="caption">
            {t(willRenew ? 'paywall.subscriber.renews' : 'paywall.subscriber.ends', { date })}
          </Text>
        </View>
        <Chip tone="success" icon="checkmark" label={t('paywall.subscriber.active')} />
      </View>
      {platform === billing.platform ? (
        <Button
          variant="secondary"
          size="compact"
          icon="open-outline"
          label={t('paywall.subscriber.manage')}
          onPress={() => billing.openSubscriptionSettings()}
        />
      ) : (
        <Text variant="caption">{t('paywall.subscriber.otherStore')}</Text>
      )}
    </Card>
  );
}

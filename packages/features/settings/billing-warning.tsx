import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEntitlement } from '@/packages/api/queries/subscription';
import { useUser } from '@/packages/api/queries/user';
import { Button } from '@/packages/components/ui/button';
import { Card } from '@/packages/components/ui/card';
import { Text } from '@/packages/components/ui/text';
import { Sprite } from '@/packages/sprites/sprite';

/** Warns that deleting the account cancels no subscription, unless it is known not to renew. */
export function BillingWarning(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useUser();
  const { data: entitlement } = useEntitlement();

  if (!isPro || entitlement?.willRenew === false) return null;
  return (
    <Card className="gap-2 bg-warning-tint">
      <View className="flex-row items-center gap-2">
        <Sprite name="glyph/crown" scale={2} />
        <Text role="heading" variant="subheading" className="flex-1 text-warning">
          {t('settings.delete.billingTitle')}
        </Text>
      </View>
      <Text>{t('settings.delete.billingWarning')}</Text>
      <Button
        variant="ghost"
        size="compact"
        className="bg-background"
        label={t('paywall.subscriber.manage')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}

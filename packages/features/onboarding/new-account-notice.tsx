import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSignOut } from '@/packages/api/queries/auth';
import { useUser } from '@/packages/api/queries/user';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';

/** Lets a returning user who signed in with the wrong email sign out again. */
export function NewAccountNotice(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const signOut = useSignOut();

  return (
    <View className="mt-auto flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="caption" className="shrink">
        {t('onboarding.newAccount', { email })}
      </Text>
      <Button
        variant="ghost"
        size="compact"
        className="-mx-2 px-2"
        label={t('common.signOut')}
        onPress={signOut.mutate}
      />
    </View>
  );
}

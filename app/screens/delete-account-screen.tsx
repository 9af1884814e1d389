import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/packages/components/stack-screen';
import { AccountDeletion } from '@/packages/features/settings/account-deletion';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.delete.title')} isRefreshable={false}>
      <AccountDeletion />
    </StackScreen>
  );
}

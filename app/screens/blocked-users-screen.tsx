import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/packages/components/stack-screen';
import { BlockedUserList } from '@/packages/features/settings/blocked-user-list';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.blocked.title')} isScrollable={false}>
      <BlockedUserList />
    </StackScreen>
  );
}

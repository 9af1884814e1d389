import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/packages/components/stack-screen';
import { InboxList } from '@/packages/features/teams/inbox/inbox-list';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('teams.inbox.title')} isScrollable={false}>
      <InboxList />
    </StackScreen>
  );
}

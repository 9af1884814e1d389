import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/packages/components/tab-screen';
import { FeedLink } from '@/packages/features/feed/feed-link';
import { InboxButton } from '@/packages/features/teams/inbox/inbox-button';
import { TeamOverview } from '@/packages/features/teams/list/team-overview';
import { RejectedMessages } from '@/packages/features/teams/messages/rejected-messages';

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen
      title={t('common.tabs.teams')}
      subtitle={t('teams.subtitle')}
      actions={<InboxButton />}
    >
      <RejectedMessages />
      <FeedLink />
      <TeamOverview />
    </TabScreen>
  );
}

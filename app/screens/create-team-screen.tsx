import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/packages/components/stack-screen';
import { CreateTeamForm } from '@/packages/features/teams/list/add-team-forms';

export function CreateTeamScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('teams.create.title')} isRefreshable={false}>
      <CreateTeamForm />
    </StackScreen>
  );
}

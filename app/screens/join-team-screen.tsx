import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/packages/components/stack-screen';
import { JoinTeamForm } from '@/packages/features/teams/list/add-team-forms';

import type { StackParamList } from '../navigation/routes';

export function JoinTeamScreen(): ReactNode {
  const { t } = useTranslation();
  const code = useRoute<RouteProp<StackParamList, 'JoinTeam'>>().params?.code;
  return (
    <StackScreen title={t('teams.join.title')} isRefreshable={false}>
      <JoinTeamForm key={code} initialCode={code} />
    </StackScreen>
  );
}

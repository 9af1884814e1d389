import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeam, useTeams } from '@/packages/api/queries/teams';
import { StackScreen } from '@/packages/components/stack-screen';
import { isMembershipEnded, TeamDetail } from '@/packages/features/teams/detail/team-detail';
import { TeamMenu } from '@/packages/features/teams/detail/team-menu';

import type { StackParamList } from '../navigation/routes';

export function TeamDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { teamId } = useRoute<RouteProp<StackParamList, 'TeamDetail'>>().params;
  const teamQuery = useTeam(teamId);
  const team = teamQuery.data;
  const summary = useTeams().data?.teams.find(({ id }) => id === teamId);

  return (
    <StackScreen
      title={team?.name ?? summary?.name ?? t('common.tabs.teams')}
      action={team && !isMembershipEnded(teamQuery) && <TeamMenu team={team} />}
      isScrollable={false}
    >
      <TeamDetail teamQuery={teamQuery} />
    </StackScreen>
  );
}

import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeam } from '@/packages/api/queries/teams';
import { StackScreen } from '@/packages/components/stack-screen';
import { IconButton } from '@/packages/components/ui/icon-button';
import { isMembershipEnded, TeamDetail } from '@/packages/features/teams/detail/team-detail';
import { useShareInvite } from '@/packages/features/teams/detail/use-share-invite';

import type { StackParamList } from '../navigation/routes';

export function TeamDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { teamId } = useRoute<RouteProp<StackParamList, 'TeamDetail'>>().params;
  const teamQuery = useTeam(teamId);
  const shareInvite = useShareInvite();
  const team = teamQuery.data;

  const inviteButton = team && !isMembershipEnded(teamQuery) && (
    <IconButton
      variant="ghost"
      icon="person-add-outline"
      label={t('teams.invite.title')}
      onPress={() => shareInvite(team)}
    />
  );

  return (
    <StackScreen
      title={team?.name ?? t('common.tabs.teams')}
      action={inviteButton}
      isScrollable={false}
    >
      <TeamDetail teamQuery={teamQuery} />
    </StackScreen>
  );
}

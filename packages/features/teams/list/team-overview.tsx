import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSeason } from '@/packages/api/queries/garden';
import { useTeams } from '@/packages/api/queries/teams';
import type { TeamList } from '@/packages/api/types';
import { QueryView } from '@/packages/components/query-view';
import { Button } from '@/packages/components/ui/button';
import { Section } from '@/packages/components/ui/section';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';

import { EmptyTeams } from './empty-teams';
import { TeamCard } from './team-card';
import { TeamLimitNotice } from './team-limit-notice';

export function TeamOverview(): ReactNode {
  return (
    <QueryView
      query={useTeams()}
      skeleton={
        <>
          <Skeleton className="mb-3 mt-5 h-5 w-28" />
          <Skeleton className="h-44" />
          <Skeleton className="h-44" />
        </>
      }
    >
      {(teamList) =>
        teamList.teams.length > 0 ? <TeamCards teamList={teamList} /> : <EmptyTeams />
      }
    </QueryView>
  );
}

function TeamCards({ teamList }: { teamList: TeamList }): ReactNode {
  const { t } = useTranslation();
  const season = useSeason();
  const { teams, teamLimit, canAddTeam } = teamList;
  const countLabel = (
    <Text variant="caption" className="text-center">
      {t('teams.teamCount', { teamCount: teams.length, teamLimit })}
    </Text>
  );

  return (
    <Section title={t('teams.yourTeams')} trailing={canAddTeam ? <AddTeamButtons /> : countLabel}>
      <View className="gap-3 pt-1">
        {teams.map((team) => (
          <TeamCard key={team.id} team={team} season={season} />
        ))}
        {canAddTeam ? countLabel : <TeamLimitNotice />}
      </View>
    </Section>
  );
}

function AddTeamButtons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="shrink flex-row flex-wrap justify-end gap-2">
      <Button
        variant="secondary"
        size="compact"
        label={t('teams.create.action')}
        onPress={() => navigation.navigate('CreateTeam')}
      />
      <Button
        variant="secondary"
        size="compact"
        label={t('teams.join.action')}
        onPress={() => navigation.navigate('JoinTeam')}
      />
    </View>
  );
}

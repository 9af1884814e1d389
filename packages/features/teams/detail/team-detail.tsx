import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/packages/api/api-error';
import { useUser } from '@/packages/api/queries/user';
import type { Team, TeamMember } from '@/packages/api/types';
import { EmptyState } from '@/packages/components/empty-state';
import { ListContent } from '@/packages/components/list-content';
import { QueryView } from '@/packages/components/query-view';
import { RowSkeletons } from '@/packages/components/row-skeletons';
import { Skeleton } from '@/packages/components/ui/skeleton';

import { useRecentMessages } from '../messages/use-recent-messages';
import { TeamsTabButton } from '../teams-tab-button';

import { MemberRow } from './member-row';
import { MemberSheet } from './member-sheet';
import { TeamHeader } from './team-header';

/** A cached team outlives the membership, whose end shows only as `not_found` on a refetch. */
export function isMembershipEnded(teamQuery: UseQueryResult<Team>): boolean {
  return getErrorCode(teamQuery.error) === 'not_found';
}

export function TeamDetail({ teamQuery }: { teamQuery: UseQueryResult<Team> }): ReactNode {
  const getRecentMessages = useRecentMessages();
  const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);
  const team = teamQuery.data;
  // A removed member's sheet stays open, to offer a new invite code.
  const sheetMember =
    team?.members.find(({ userId }) => userId === selectedMember?.userId) ?? selectedMember;

  if (isMembershipEnded(teamQuery)) return <MembershipEnded />;
  return (
    <>
      <ListContent
        data={team?.members}
        keyExtractor={({ userId }) => userId}
        renderItem={
          team &&
          (({ item }) => (
            <MemberRow
              team={team}
              member={item}
              outgoingMessages={getRecentMessages(item.userId)}
              onPress={() => setSelectedMember(item)}
            />
          ))
        }
        ListHeaderComponent={team && <TeamHeader team={team} />}
        ListEmptyComponent={
          <QueryView query={teamQuery} skeleton={<TeamSkeleton />}>
            {() => null}
          </QueryView>
        }
      />
      {team && sheetMember && (
        <MemberSheet team={team} member={sheetMember} onClose={() => setSelectedMember(null)} />
      )}
    </>
  );
}

function MembershipEnded(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      slime={useUser().slime}
      title={t('teams.detail.removedTitle')}
      message={t('teams.detail.removedMessage')}
    >
      <TeamsTabButton />
    </EmptyState>
  );
}

function TeamSkeleton(): ReactNode {
  return (
    <>
      <Skeleton className="h-56" />
      <Skeleton className="mb-3 h-16" />
      <RowSkeletons rowCount={4} />
    </>
  );
}

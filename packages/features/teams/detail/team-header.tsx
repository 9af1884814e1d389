import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Team } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { Section } from '@/packages/components/ui/section';
import { useFormatters } from '@/packages/lib/formatters';

import { RejectedMessages } from '../messages/rejected-messages';
import { ReportLink } from '../report/report-link';

import { InviteCard } from './invite-card';
import { SceneCard } from './scene-card';
import { TeamScene } from './team-scene';
import { useShareInvite } from './use-share-invite';

export function TeamHeader({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const hasTeammates = team.members.length > 1;

  return (
    <View className="gap-3 pb-2">
      <SceneCard
        stats={[
          { value: formatDuration(team.todayMinutes), label: t('teams.today') },
          { value: formatDuration(team.weekMinutes), label: t('teams.thisWeek') },
        ]}
      >
        <TeamScene team={team} />
      </SceneCard>
      {!hasTeammates && <InviteCard team={team} />}
      <ReportLink teamId={team.id} />
      <Section
        title={t('teams.memberCount', { count: team.members.length })}
        trailing={hasTeammates && <InviteButton team={team} />}
      >
        <RejectedMessages teamId={team.id} />
      </Section>
    </View>
  );
}

function InviteButton({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const shareInvite = useShareInvite(team);
  return (
    <Button
      variant="secondary"
      size="compact"
      icon="person-add-outline"
      label={t('teams.invite.action')}
      onPress={shareInvite}
    />
  );
}

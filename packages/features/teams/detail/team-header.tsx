import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Team } from '@/packages/api/types';
import { Section } from '@/packages/components/ui/section';
import { StatRow, StatTile } from '@/packages/components/ui/stat-tile';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';

import { RejectedMessages } from '../messages/rejected-messages';
import { ReportLink } from '../report/report-link';

import { InviteCard } from './invite-card';
import { TeamScene } from './team-scene';

export function TeamHeader({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const memberCount = team.members.length;

  return (
    <View className="gap-3 pb-1">
      <TeamScene team={team} />
      {memberCount === 1 && <InviteCard team={team} />}
      <StatRow>
        <StatTile value={formatDuration(team.todayMinutes)} label={t('teams.today')} />
        <StatTile value={formatDuration(team.weekMinutes)} label={t('teams.thisWeek')} />
      </StatRow>
      <ReportLink teamId={team.id} />
      <Section
        title={t('teams.detail.members')}
        trailing={<Text variant="caption">{t('teams.memberCount', { count: memberCount })}</Text>}
      >
        <RejectedMessages teamId={team.id} />
      </Section>
    </View>
  );
}

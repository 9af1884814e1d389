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

import { TeamScene } from './team-scene';

const MIN_TRUNCATED_MINUTES = 10 * 60;

/** Drops the minutes of a long duration, so that three tiles fit on one line. */
function truncateDuration(minutes: number): number {
  return minutes < MIN_TRUNCATED_MINUTES ? minutes : minutes - (minutes % 60);
}

export function TeamHeader({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const memberCount = t('teams.memberCount', { count: team.members.length });

  return (
    <View className="gap-3 pb-1">
      <TeamScene team={team} />
      <StatRow>
        <StatTile
          value={formatDuration(truncateDuration(team.todayMinutes))}
          label={t('teams.today')}
        />
        <StatTile
          value={formatDuration(truncateDuration(team.weekMinutes))}
          label={t('teams.thisWeek')}
        />
        <StatTile
          value={t('teams.dayCount', { count: team.streak })}
          label={t('teams.teamStreak')}
        />
      </StatRow>
      <ReportLink teamId={team.id} />
      <Section
        title={t('teams.detail.members')}
        trailing={<Text variant="caption">{memberCount}</Text>}
      >
        <RejectedMessages teamId={team.id} />
      </Section>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeamReport } from '@/packages/api/queries/teams';
import { LinkCard } from '@/packages/components/link-card';
import { Sprite } from '@/packages/sprites/sprite';

import { calculateWeeklyChange } from './weekly-change';

export function ReportLink({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useTeamReport(teamId, 0).data;
  const change = report && calculateWeeklyChange(report);

  return (
    <LinkCard
      leading={<Sprite name="glyph/trophy" />}
      title={t('teams.report.title')}
      description={
        change
          ? t(`teams.report.${change.direction}`, { percent: change.percent })
          : t('teams.report.description')
      }
      onPress={() => navigation.navigate('TeamReport', { teamId })}
    />
  );
}

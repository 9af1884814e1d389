import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/packages/components/stack-screen';
import { WeeklyReport } from '@/packages/features/teams/report/weekly-report';

import type { StackParamList } from '../navigation/routes';

export function TeamReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { teamId } = useRoute<RouteProp<StackParamList, 'TeamReport'>>().params;
  return (
    <StackScreen title={t('teams.report.title')} isScrollable={false}>
      <WeeklyReport teamId={teamId} />
    </StackScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/packages/api/queries/activity';
import { useTeamReport } from '@/packages/api/queries/teams';
import type { TeamReport } from '@/packages/api/types';
import { LinkCard } from '@/packages/components/link-card';
import { ListContent } from '@/packages/components/list-content';
import { PeriodStepper } from '@/packages/components/period-stepper';
import { QueryView } from '@/packages/components/query-view';
import { RowSkeletons } from '@/packages/components/row-skeletons';
import { Card } from '@/packages/components/ui/card';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/packages/lib/calendar-dates';
import { formatDateRange } from '@/packages/lib/format-date-range';
import { Sprite } from '@/packages/sprites/sprite';

import { MemberShareRow } from './member-share-row';
import { ReportSummary } from './report-summary';

const RECENT_WEEK_KEYS = ['teams.report.thisWeek', 'teams.report.lastWeek'] as const;

/** A report cached in an earlier week is named by its dates. */
function useWeekTitle(weeksAgo: number, report: TeamReport | undefined): string {
  const { t } = useTranslation();
  const expectedStart = addDays(getWeekStart(useToday()), -weeksAgo * DAYS_PER_WEEK);

  if (report && report.days[0].date < expectedStart) return formatDateRange(report.days);
  return t(RECENT_WEEK_KEYS.at(weeksAgo) ?? 'teams.report.weeksAgo', { value: weeksAgo });
}

export function WeeklyReport({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const reportQuery = useTeamReport(teamId, weeksAgo);
  const report = reportQuery.data;
  const title = useWeekTitle(weeksAgo, report);

  return (
    <ListContent
      data={report?.members}
      keyExtractor={({ userId }) => userId}
      renderItem={report && (({ item }) => <MemberShareRow member={item} report={report} />)}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <Card className="rounded-2xl px-1 py-0.5">
            <PeriodStepper
              title={title}
              previousLabel={t('teams.report.previous')}
              nextLabel={t('teams.report.next')}
              hasPrevious={report?.hasEarlierWeek === true && !report.isEarlierWeekLocked}
              hasNext={weeksAgo > 0}
              onStep={(offset) => setWeeksAgo(weeksAgo - offset)}
            />
          </Card>
          {report?.isEarlierWeekLocked && <LockedWeeksCard />}
          {report && (
            <ReportSummary teamId={teamId} report={report} isPartialWeek={weeksAgo === 0} />
          )}
        </View>
      }
      ListEmptyComponent={
        <QueryView query={reportQuery} skeleton={<ReportSkeleton />}>
          {() => null}
        </QueryView>
      }
    />
  );
}

function LockedWeeksCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      isTinted
      leading={<Sprite name="glyph/lock" />}
      title={t('teams.report.lockedTitle')}
      description={t('teams.report.lockedDescription')}
      onPress={() => navigation.navigate('Paywall', { benefit: 'history' })}
    />
  );
}

function ReportSkeleton(): ReactNode {
  return (
    <>
      <Skeleton className="h-72" />
      <Skeleton className="mb-3 h-24" />
      <RowSkeletons rowCount={3} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/packages/api/api-error';
import { useActivity, useDailyStat } from '@/packages/api/queries/activity';
import { useUser } from '@/packages/api/queries/user';
import { EmptyState } from '@/packages/components/empty-state';
import { QueryView } from '@/packages/components/query-view';
import { Button } from '@/packages/components/ui/button';

import { ActivitySkeleton } from './activity-skeleton';
import { DayOverview } from './day-overview';
import { EmptyDay } from './empty-day';

export function DayDetail({ date }: { date: string }): ReactNode {
  const query = useDailyStat(date);
  // The calendar identifies a locked or empty day before the response arrives, and offline.
  const calendarDay = useActivity().data?.calendar.find((day) => day.date === date);

  if (calendarDay?.isLocked || getErrorCode(query.error) === 'history_locked') return <LockedDay />;
  if (!query.data && calendarDay?.minutes === 0) return <EmptyDay date={date} />;
  return (
    <QueryView query={query} skeleton={<ActivitySkeleton />}>
      {(stat) => <DayOverview key={stat.date} stat={stat} />}
    </QueryView>
  );
}

function LockedDay(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slime } = useUser();

  return (
    <EmptyState
      slime={slime}
      title={t('activity.locked.title')}
      message={t('activity.locked.description')}
    >
      <Button
        label={t('activity.locked.action')}
        onPress={() => navigation.navigate('Paywall', { benefit: 'history' })}
      />
    </EmptyState>
  );
}

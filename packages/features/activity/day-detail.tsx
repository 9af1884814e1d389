import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/packages/api/api-error';
import { useDailyStat } from '@/packages/api/queries/activity';
import { useUser } from '@/packages/api/queries/user';
import { EmptyState } from '@/packages/components/empty-state';
import { QueryView } from '@/packages/components/query-view';
import { Button } from '@/packages/components/ui/button';
import { Skeleton } from '@/packages/components/ui/skeleton';

import { ActivitySkeleton } from './activity-skeleton';
import { DayOverview } from './day-overview';

export function DayDetail({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slime } = useUser();
  const query = useDailyStat(date);

  if (getErrorCode(query.error) === 'history_locked') {
    return (
      <EmptyState
        slime={slime}
        title={t('activity.locked.title')}
        message={t('activity.locked.description')}
      >
        <Button
          label={t('activity.locked.action')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </EmptyState>
    );
  }
  return (
    <QueryView
      query={query}
      skeleton={
        <>
          <Skeleton className="h-40" />
          <ActivitySkeleton />
        </>
      }
    >
      {(stat) => <DayOverview stat={stat} />}
    </QueryView>
  );
}

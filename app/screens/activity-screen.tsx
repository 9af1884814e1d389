import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActivity, useToday } from '@/packages/api/queries/activity';
import { useAgentSessions } from '@/packages/api/queries/sessions';
import { QueryView } from '@/packages/components/query-view';
import { TabScreen } from '@/packages/components/tab-screen';
import { ActivitySkeleton } from '@/packages/features/activity/activity-skeleton';
import { CalendarHeatmap } from '@/packages/features/activity/calendar-heatmap';
import { PeriodSummary } from '@/packages/features/activity/period-summary';
import { TodayCard } from '@/packages/features/activity/today-card';
import { WeekChart } from '@/packages/features/activity/week-chart';
import { PushPermissionCard } from '@/packages/features/alerts/push-permission-card';
import { InstallCard } from '@/packages/features/devices/install-card';
import { RecapLink } from '@/packages/features/recap/recap-link';
import { SessionList } from '@/packages/features/sessions/session-list';
import { useSessionSelection } from '@/packages/features/sessions/use-session-selection';
import { useWaitingCount } from '@/packages/features/sessions/use-waiting-count';
import { useFormatters } from '@/packages/lib/formatters';

import type { TabParamList } from '../navigation/routes';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { params } = useRoute<RouteProp<TabParamList, 'Activity'>>();
  const today = useToday();
  const activityQuery = useActivity();
  const { data: sessions = [] } = useAgentSessions();
  const waitingCount = useWaitingCount();
  const { expandedId, setExpandedId, scrollRef, onListLayout } = useSessionSelection(params);

  return (
    <TabScreen
      title={t('common.tabs.activity')}
      subtitle={formatDate(today, 'full')}
      scrollRef={scrollRef}
    >
      <InstallCard />
      <QueryView query={activityQuery} skeleton={<ActivitySkeleton />}>
        {(activity) => (
          <>
            <TodayCard activity={activity} />
            {sessions.length > 0 && (
              <View className="gap-3" onLayout={onListLayout}>
                <SessionList sessions={sessions} expandedId={expandedId} onExpand={setExpandedId} />
                <PushPermissionCard isVisibleWhenDenied={waitingCount > 0} />
              </View>
            )}
            <WeekChart activity={activity} />
            <RecapLink />
            <PeriodSummary activity={activity} />
            <CalendarHeatmap calendar={activity.calendar} />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}

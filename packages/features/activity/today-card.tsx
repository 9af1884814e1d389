import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/packages/api/queries/activity';
import type { Activity } from '@/packages/api/types';
import { Card } from '@/packages/components/ui/card';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';

import { HourlyChart } from './hourly-chart';
import { StreakStatus } from './streak-status';
import { TodayScene } from './today-scene';

/** Today's time and streak. Figures cached on an earlier day carry that day's date. */
export function TodayCard({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const { date, minutes, hourly, tree } = activity.today;
  const isCurrent = date === useToday();

  return (
    <Card className="overflow-hidden p-0">
      <TodayScene tree={tree}>
        <Text variant="label">{isCurrent ? t('activity.today') : formatDate(date, 'full')}</Text>
        <PixelText size="display">{formatDuration(minutes)}</PixelText>
      </TodayScene>
      <View className="gap-3 px-4 py-3">
        <HourlyChart key={date} hourly={hourly} />
        <StreakStatus activity={activity} isCurrent={isCurrent} />
      </View>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/packages/api/queries/activity';
import type { Activity } from '@/packages/api/types';
import { DayBar } from '@/packages/components/day-bar';
import { DayButton } from '@/packages/components/day-button';
import { Card } from '@/packages/components/ui/card';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { DAYS_PER_WEEK } from '@/packages/lib/calendar-dates';
import { formatDateRange } from '@/packages/lib/format-date-range';
import { useFormatters } from '@/packages/lib/formatters';

export function WeekChart({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const today = useToday();
  const days = activity.calendar.slice(-DAYS_PER_WEEK);
  const title = activity.today.date === today ? t('activity.last7Days') : formatDateRange(days);

  return (
    <Card role="group" aria-label={title} className="gap-3 px-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-1">
        <Text role="heading" variant="label">
          {title}
        </Text>
        <PixelText>{formatDuration(activity.last7Days.minutes)}</PixelText>
      </View>
      <View className="flex-row">
        {days.map((day) => (
          <DayButton key={day.date} day={day} className="min-h-11 flex-1 justify-end">
            <DayBar day={day} days={days} isHighlighted={day.date === today} />
          </DayButton>
        ))}
      </View>
    </Card>
  );
}

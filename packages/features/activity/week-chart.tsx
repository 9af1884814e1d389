import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/packages/api/queries/activity';
import type { Activity } from '@/packages/api/types';
import { DayBar } from '@/packages/components/day-bar';
import { DayButton } from '@/packages/components/day-button';
import { DurationChange } from '@/packages/components/duration-change';
import { Card } from '@/packages/components/ui/card';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Section } from '@/packages/components/ui/section';
import { Text } from '@/packages/components/ui/text';
import { DAYS_PER_WEEK } from '@/packages/lib/calendar-dates';
import { formatDateRange } from '@/packages/lib/format-date-range';
import { useFormatters } from '@/packages/lib/formatters';

export function WeekChart({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const days = activity.calendar.slice(-DAYS_PER_WEEK);
  const title = activity.today.date === today ? t('activity.week.title') : formatDateRange(days);

  return (
    <Section title={title} trailing={<WeekChange activity={activity} />}>
      <Card role="group" aria-label={title} className="gap-3 px-3">
        <WeekTotal minutes={activity.last7Days.minutes} />
        <View className="flex-row">
          {days.map((day) => (
            <DayButton key={day.date} day={day} className="min-h-11 flex-1 justify-end">
              <DayBar day={day} days={days} isHighlighted={day.date === today} />
            </DayButton>
          ))}
        </View>
      </Card>
    </Section>
  );
}

function WeekTotal({ minutes }: { minutes: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const averageMinutes = Math.round(minutes / DAYS_PER_WEEK);

  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-2 px-1">
      <PixelText size="large">{formatDuration(minutes)}</PixelText>
      {averageMinutes > 0 && (
        <Text variant="caption">
          {t('activity.week.average', { duration: formatDuration(averageMinutes) })}
        </Text>
      )}
    </View>
  );
}

/** Renders nothing when the 7 days before had no coding. */
function WeekChange({ activity: { last7Days, calendar } }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const previousMinutes = calendar
    .slice(-2 * DAYS_PER_WEEK, -DAYS_PER_WEEK)
    .reduce((sum, day) => sum + day.minutes, 0);

  if (previousMinutes === 0) return null;
  return (
    <View accessible className="shrink flex-row flex-wrap items-center gap-x-2">
      <Text variant="caption">{t('activity.week.comparison')}</Text>
      <DurationChange minutes={last7Days.minutes - previousMinutes} />
    </View>
  );
}

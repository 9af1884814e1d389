import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DayMinutes } from '@/packages/api/types';
import { DayBar } from '@/packages/components/day-bar';
import { useFormatters } from '@/packages/lib/formatters';

/** The team's minutes by day, with the busiest day highlighted. */
export function DayChart({ days }: { days: DayMinutes[] }): ReactNode {
  const { formatDate, formatDuration } = useFormatters();
  const maxMinutes = Math.max(...days.map(({ minutes }) => minutes));

  return (
    <View className="flex-row">
      {days.map((day) => (
        <View
          key={day.date}
          accessible
          role="img"
          aria-label={`${formatDate(day.date, 'weekday')}, ${formatDuration(day.minutes)}`}
          className="flex-1 justify-end"
        >
          <DayBar
            day={day}
            days={days}
            isHighlighted={maxMinutes > 0 && day.minutes === maxMinutes}
          />
        </View>
      ))}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listWeekDates, listWeeks } from '@/packages/lib/calendar-dates';
import { useFormatters } from '@/packages/lib/formatters';

import { Text } from './ui/text';

/** For a grid's rows and card, which on a narrow phone use up padding to keep columns 44 pt wide. */
export const WEEK_GRID_FRAME_CLASSES = 'w-full min-w-[308px] self-center';

const SAMPLE_WEEK = listWeekDates('2024-01-01');

export function WeekdayHeader(): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <View aria-hidden className={`${WEEK_GRID_FRAME_CLASSES} flex-row pb-1.5`}>
      {SAMPLE_WEEK.map((date) => (
        <Text key={date} variant="footnote" className="flex-1 text-center font-semibold">
          {formatDate(date, 'weekdayNarrow')}
        </Text>
      ))}
    </View>
  );
}

interface WeekGridProps {
  dates: string[];
  renderDay: (date: string) => ReactNode;
}

/** Lays out ascending `dates` in rows from Monday to Sunday. */
export function WeekGrid({ dates, renderDay }: WeekGridProps): ReactNode {
  return listWeeks(dates).map((week) => (
    <View key={week[0]} className={`${WEEK_GRID_FRAME_CLASSES} flex-row`}>
      {week.map((date) => (
        <View key={date} className="flex-1">
          {dates.includes(date) && renderDay(date)}
        </View>
      ))}
    </View>
  ));
}

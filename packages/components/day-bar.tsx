import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DayMinutes } from '@/packages/api/types';
import { getChartScaleMinutes } from '@/packages/lib/chart-scale';
import { formatHoursMinutes } from '@/packages/lib/format-hours-minutes';
import { useFormatters } from '@/packages/lib/formatters';

import { Text } from './ui/text';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 84;

function getBarClass(minutes: number, isHighlighted: boolean): string {
  if (minutes === 0) return 'bg-border';
  return isHighlighted ? 'bg-success-fill' : 'bg-success-subtle';
}

interface DayBarProps {
  day: DayMinutes;
  /** Every day of the chart, which sets the scale. */
  days: DayMinutes[];
  isHighlighted: boolean;
}

/** One column of a 7-day chart. Its parent carries the accessibility label. */
export function DayBar({ day, days, isHighlighted }: DayBarProps): ReactNode {
  const { formatDate } = useFormatters();
  const maxMinutes = getChartScaleMinutes(days);
  const labelClass = isHighlighted ? 'font-bold text-foreground' : undefined;

  return (
    <View className="items-center gap-1">
      {day.minutes > 0 && (
        <Text
          variant="footnote"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          className={labelClass}
        >
          {formatHoursMinutes(day.minutes)}
        </Text>
      )}
      <View
        className={`mx-1 self-stretch rounded-lg ${getBarClass(day.minutes, isHighlighted)}`}
        style={{ height: Math.max(MIN_BAR_HEIGHT, (day.minutes / maxMinutes) * MAX_BAR_HEIGHT) }}
      />
      <Text variant="footnote" className={labelClass}>
        {formatDate(day.date, 'weekdayNarrow')}
      </Text>
    </View>
  );
}

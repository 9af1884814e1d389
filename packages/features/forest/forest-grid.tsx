import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Forest } from '@/packages/api/types';
import { WEEK_GRID_FRAME_CLASSES, WeekdayHeader, WeekGrid } from '@/packages/components/week-grid';
import { listMonthDates } from '@/packages/lib/calendar-dates';
import { useFormatters } from '@/packages/lib/formatters';
import { Meadow } from '@/packages/sprites/meadow';

import { ForestDay } from './forest-day';

export function ForestGrid({ forest, today }: { forest: Forest; today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <View
      role="group"
      aria-label={t('forest.gridLabel', { month: formatDate(forest.month, 'yearMonth') })}
      className={WEEK_GRID_FRAME_CLASSES}
    >
      <View className="px-1.5">
        <WeekdayHeader />
      </View>
      <View className="overflow-hidden rounded-3xl">
        <Meadow season={forest.season}>
          <View className="-mt-8 px-1.5 pb-2">
            <WeekGrid
              dates={listMonthDates(forest.month)}
              renderDay={(date) => <ForestDay forest={forest} date={date} today={today} />}
            />
          </View>
        </Meadow>
      </View>
    </View>
  );
}

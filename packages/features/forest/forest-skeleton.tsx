import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/packages/components/ui/card';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { WEEK_GRID_FRAME_CLASSES, WeekdayHeader, WeekGrid } from '@/packages/components/week-grid';
import { listMonthDates } from '@/packages/lib/calendar-dates';

export function ForestSkeleton({ month }: { month: string }): ReactNode {
  return (
    <View className={WEEK_GRID_FRAME_CLASSES}>
      <View className="px-1.5">
        <WeekdayHeader />
      </View>
      <Card className="px-1.5 py-6">
        <WeekGrid
          dates={listMonthDates(month)}
          renderDay={() => <Skeleton className="my-7 h-8 w-8 self-center bg-border" />}
        />
      </Card>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/packages/components/ui/card';
import { Skeleton } from '@/packages/components/ui/skeleton';

/** The shape of a day's card and of the cards below it. */
export function ActivitySkeleton(): ReactNode {
  return (
    <>
      <Card className="overflow-hidden p-0">
        <Skeleton className="h-40 rounded-none bg-border" />
        <View className="gap-3 p-4 pb-9">
          <Skeleton className="h-4 w-40 bg-border" />
          <View className="flex-row gap-[3px]">
            {Array.from({ length: 24 }, (_, hour) => (
              <Skeleton key={hour} className="h-16 flex-1 rounded bg-border" />
            ))}
          </View>
        </View>
      </Card>
      <Skeleton className="h-28" />
      <Skeleton className="h-48" />
    </>
  );
}

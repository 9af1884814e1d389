import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/packages/components/ui/skeleton';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';

import { Panel } from './panel/panel';

const BED_ROW_COUNT = 2;

export function GardenSkeleton(): ReactNode {
  const isCompact = useIsCompactHeight();
  return (
    <View className="flex-1">
      <View className="flex-1 items-center justify-center gap-7 bg-track pt-16">
        <Skeleton className="h-14 w-[72px] rounded-b-2xl rounded-t-[36px] bg-border" />
        {Array.from({ length: BED_ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row gap-7">
            <Skeleton className="h-9 w-32 rounded-xl bg-border" />
            <Skeleton className="h-9 w-32 rounded-xl bg-border" />
          </View>
        ))}
      </View>
      <Panel>
        {isCompact ? (
          <View className="flex-row gap-4">
            <Skeleton className="h-11 flex-1" />
            <Skeleton className="h-11 w-24" />
          </View>
        ) : (
          <>
            <Skeleton className="h-11 w-44" />
            <Skeleton className="mb-4 h-3" />
            <Skeleton className="h-12 rounded-2xl" />
          </>
        )}
      </Panel>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from './ui/skeleton';

/** Placeholders for list rows that have an avatar and two lines of text. */
export function RowSkeletons({ rowCount }: { rowCount: number }): ReactNode {
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} className="flex-row items-center gap-3 py-1">
      <Skeleton className="h-12 w-12" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-2/5" />
        <Skeleton className="h-3 w-3/5" />
      </View>
    </View>
  ));
}

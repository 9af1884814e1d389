import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';

interface ValueRowProps {
  value: ReactNode;
  children: ReactNode;
}

/** A label with its `value` at the end of the line, or below it with large text. */
export function ValueRow({ value, children }: ValueRowProps): ReactNode {
  const isStacked = useIsCompactWidth();
  return (
    <View className={isStacked ? 'items-start' : 'flex-row items-center gap-2.5'}>
      <View className={isStacked ? 'self-stretch' : 'flex-1'}>{children}</View>
      {value}
    </View>
  );
}

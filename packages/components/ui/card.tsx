import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/packages/lib/class-names';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={mergeClasses('rounded-3xl bg-surface p-4', className)} {...props} />;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Marks current activity. The text beside it states the same. */
export function LiveDot(): ReactNode {
  return <View className="h-2 w-2 rounded-full bg-success-fill" />;
}

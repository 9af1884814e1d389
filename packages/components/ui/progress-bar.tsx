import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A decorative bar for a `fraction` from 0 to 1. The text beside it states the value. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  return (
    <View aria-hidden className="h-2 self-stretch overflow-hidden rounded-full bg-border">
      <View
        className="h-full rounded-full bg-success-fill"
        style={{ width: `${fraction * 100}%` }}
      />
    </View>
  );
}

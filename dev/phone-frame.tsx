import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** Limits the browser preview to a phone's width. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== 'web') return children;
  return (
    <View className="flex-1 items-center bg-border">
      <View className="w-full max-w-[430px] flex-1 overflow-hidden bg-background">{children}</View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** The sheet below the scene. It overlaps the scene by its corner radius, and scrolls when tall. */
export function Panel({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="-mt-7 max-h-[55%] overflow-hidden rounded-t-[28px] bg-background">
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2.5 px-5 pb-2.5 pt-3">
        {children}
      </ScrollView>
    </View>
  );
}

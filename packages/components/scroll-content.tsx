import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { PullToRefresh } from './pull-to-refresh';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  /** False for a form, or a page that shows no server data. */
  isRefreshable?: boolean;
  children: ReactNode;
}

/** A screen's padded, scrolling column, with pull to refresh. */
export function ScrollContent({
  ref,
  isRefreshable = true,
  children,
}: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={isRefreshable ? <PullToRefresh /> : undefined}
    >
      <View className="grow gap-3 px-5 pb-6 pt-2">{children}</View>
    </ScrollView>
  );
}

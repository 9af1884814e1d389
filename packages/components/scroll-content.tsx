import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { usePullToRefresh } from './use-pull-to-refresh';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen's padded, scrolling column, with pull to refresh. */
export function ScrollContent({ ref, children }: ScrollContentProps): ReactNode {
  const refreshProps = usePullToRefresh();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <View className="grow gap-3 px-5 pb-6 pt-2">{children}</View>
    </ScrollView>
  );
}

import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useColors } from '@/packages/lib/use-colors';

/**
 * A `refreshControl` that fetches the mounted screens' data again. On Android, the scroll view
 * passes itself and its style in `props`.
 */
export function PullToRefresh(props: ViewProps): ReactNode {
  const queryClient = useQueryClient();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refetchQueries}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}

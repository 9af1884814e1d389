import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for `RefreshControl` or `FlatList` that fetch the mounted screens' data again. */
export function usePullToRefresh(): RefreshProps {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: refetchQueries };
}

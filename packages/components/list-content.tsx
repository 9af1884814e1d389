import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { PullToRefresh } from './pull-to-refresh';

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 20, paddingBottom: 24, paddingTop: 8 };

/** The virtualized counterpart of `ScrollContent`, for a screen that is mostly one long list. */
export function ListContent<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      refreshControl={<PullToRefresh />}
      {...props}
    />
  );
}

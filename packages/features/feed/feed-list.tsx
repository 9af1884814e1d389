import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewToken } from 'react-native';

import { useLiveFeed } from '@/packages/api/queries/feed';
import { useUser } from '@/packages/api/queries/user';
import type { Feed, FeedEntry } from '@/packages/api/types';
import { EmptyState } from '@/packages/components/empty-state';
import { ListContent } from '@/packages/components/list-content';
import { UserSheet } from '@/packages/components/moderation/user-sheet';
import { QueryView } from '@/packages/components/query-view';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';
import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';

import { CoderCard } from './coder-card';
import { FeedHeader } from './feed-header';

/** Each card holds about 20 images, so few are mounted beyond the visible ones. */
const RENDER_LIMITS = { initialNumToRender: 5, windowSize: 5 };

/** A row's key joins its items' keys, so keying by user would remount each row after a new coder. */
function getIndexKey(_entry: FeedEntry, index: number): string {
  return String(index);
}

export function FeedList(): ReactNode {
  const userId = useUser().id;
  const feedQuery = useLiveFeed(useIsFocused());
  const columnCount = useIsCompactWidth() ? 1 : 2;
  const [selectedEntry, setSelectedEntry] = useState<FeedEntry | null>(null);
  const [visibleIndexes, setVisibleIndexes] = useState<ViewToken['index'][]>([]);
  const feed = feedQuery.data;

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleIndexes(viewableItems.map(({ index }) => index)),
    [],
  );

  return (
    <>
      <ListContent
        {...RENDER_LIMITS}
        key={columnCount}
        numColumns={columnCount}
        data={feed?.entries}
        keyExtractor={getIndexKey}
        onViewableItemsChanged={handleViewableItemsChanged}
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            disabled={item.userId === userId}
            onPress={() => setSelectedEntry(item)}
            className={`pb-2 active:opacity-70 ${getColumnClasses(index, columnCount)}`}
          >
            <CoderCard entry={item} scale={2} isPaused={!visibleIndexes.includes(index)} />
          </Pressable>
        )}
        ListHeaderComponent={<FeedHeader feedQuery={feedQuery} />}
        ListFooterComponent={feed && <UnlistedCount feed={feed} />}
        ListEmptyComponent={
          <QueryView query={feedQuery} skeleton={<FeedSkeleton />}>
            {() => <EmptyFeed />}
          </QueryView>
        }
      />
      {selectedEntry && (
        <UserSheet user={selectedEntry} onClose={() => setSelectedEntry(null)}>
          <CoderCard entry={selectedEntry} scale={3} />
        </UserSheet>
      )}
    </>
  );
}

function getColumnClasses(index: number, columnCount: number): string {
  if (columnCount === 1) return 'w-full';
  return index % 2 === 0 ? 'w-1/2 pr-1' : 'w-1/2 pl-1';
}

function UnlistedCount({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation();
  const unlistedCount = feed.totalCount - feed.entries.length;

  if (unlistedCount <= 0) return null;
  return (
    <Text variant="caption" className="pt-2 text-center">
      {t('feed.moreCount', { value: unlistedCount })}
    </Text>
  );
}

function EmptyFeed(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      slime={{ ...useUser().slime, eyes: 'eyes_sleepy' }}
      title={t('feed.emptyTitle')}
      message={t('feed.emptyMessage')}
    />
  );
}

function FeedSkeleton(): ReactNode {
  return Array.from({ length: 3 }, (_, rowIndex) => (
    <View key={rowIndex} className="flex-row gap-2">
      <Skeleton className="h-40 flex-1" />
      <Skeleton className="h-40 flex-1" />
    </View>
  ));
}

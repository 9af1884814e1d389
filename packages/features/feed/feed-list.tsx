import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useLiveFeed } from '@/packages/api/queries/feed';
import { useUser } from '@/packages/api/queries/user';
import type { Feed, FeedEntry } from '@/packages/api/types';
import { EmptyState } from '@/packages/components/empty-state';
import { ListContent } from '@/packages/components/list-content';
import { UserSheet } from '@/packages/components/moderation/user-sheet';
import { QueryView } from '@/packages/components/query-view';
import { RowSkeletons } from '@/packages/components/row-skeletons';
import { Card } from '@/packages/components/ui/card';
import { Icon } from '@/packages/components/ui/icon';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';

import { FeedHeader } from './feed-header';
import { FeedRow } from './feed-row';

export function FeedList(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const feedQuery = useLiveFeed(useIsFocused());
  const [selectedEntry, setSelectedEntry] = useState<FeedEntry | null>(null);

  return (
    <>
      <ListContent
        data={feedQuery.data?.entries}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => (
          <SelectableRow entry={item} isOwn={item.userId === user.id} onSelect={setSelectedEntry} />
        )}
        ListHeaderComponent={<FeedHeader feed={feedQuery.data} />}
        ListFooterComponent={feedQuery.data && <UnlistedCount feed={feedQuery.data} />}
        ListEmptyComponent={
          <QueryView
            query={feedQuery}
            skeleton={
              <>
                <Skeleton className="mt-1 h-[138px]" />
                <RowSkeletons rowCount={6} />
              </>
            }
          >
            {() => (
              <EmptyState
                slime={{ ...user.slime, eyes: 'eyes_sleepy' }}
                title={t('feed.emptyTitle')}
                message={t('feed.emptyMessage')}
              />
            )}
          </QueryView>
        }
      />
      {selectedEntry && (
        <UserSheet user={selectedEntry} onClose={() => setSelectedEntry(null)}>
          <Card className="flex-row py-1 pl-2">
            <FeedRow entry={selectedEntry} />
          </Card>
        </UserSheet>
      )}
    </>
  );
}

interface SelectableRowProps {
  entry: FeedEntry;
  isOwn: boolean;
  onSelect: (entry: FeedEntry) => void;
}

function SelectableRow({ entry, isOwn, onSelect }: SelectableRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={isOwn}
      onPress={() => onSelect(entry)}
      className="flex-row items-center active:opacity-60"
    >
      <FeedRow entry={entry} />
      <View className="w-6 items-end">{!isOwn && <Icon name="ellipsis-vertical" size={16} />}</View>
    </Pressable>
  );
}

function UnlistedCount({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation();
  const unlistedCount = feed.totalCount - feed.entries.length;

  if (unlistedCount <= 0) return null;
  return (
    <Text variant="caption" className="pt-3 text-center">
      {t('feed.moreCount', { value: unlistedCount })}
    </Text>
  );
}

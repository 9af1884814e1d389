import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsDataCurrent } from '@/packages/api/connection-status';
import type { Feed } from '@/packages/api/types';
import { LiveDot } from '@/packages/components/live-dot';
import { ListGroup } from '@/packages/components/ui/list-row';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';

import { FeedVisibilityRow } from './feed-visibility-row';

export function FeedHeader({ feedQuery }: { feedQuery: UseQueryResult<Feed> }): ReactNode {
  const isLive = useIsDataCurrent() && !feedQuery.isError;
  const coderCount = feedQuery.data?.totalCount ?? 0;

  return (
    <View className="gap-3 pb-3">
      {feedQuery.isLoading && <Skeleton className="my-1.5 h-8 w-52" />}
      {coderCount > 0 && <CoderCount count={coderCount} isLive={isLive} />}
      <ListGroup>
        <FeedVisibilityRow />
      </ListGroup>
    </View>
  );
}

function CoderCount({ count, isLive }: { count: number; isLive: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2">
      {isLive && <LiveDot />}
      <PixelText size="display">{t('feed.coderCount', { value: count })}</PixelText>
      <Text variant="subheading">{t(isLive ? 'feed.codingNow' : 'feed.codingEarlier')}</Text>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsDataCurrent } from '@/packages/api/connection-status';
import type { Feed } from '@/packages/api/types';
import { LiveDot } from '@/packages/components/live-dot';
import { ListGroup } from '@/packages/components/ui/list-row';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { GroupScene } from '@/packages/sprites/group-scene';

import { FeedVisibilityRow } from './feed-visibility-row';

const SCENE_SLIME_COUNT = 11;

export function FeedHeader({ feed }: { feed: Feed | undefined }): ReactNode {
  return (
    <View className="gap-3 pb-2">
      <ListGroup>
        <FeedVisibilityRow />
      </ListGroup>
      {feed && feed.entries.length > 0 && <FeedSummary feed={feed} />}
    </View>
  );
}

function FeedSummary({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation();
  const isDataCurrent = useIsDataCurrent();
  const sceneEntries = feed.entries.slice(0, SCENE_SLIME_COUNT);

  return (
    <View className="gap-3">
      <GroupScene
        season="summer"
        skyPhase="night"
        members={sceneEntries.map(({ userId, slime }) => ({ id: userId, slime }))}
      />
      <View accessible className="mt-1 flex-row flex-wrap items-center gap-x-2">
        {isDataCurrent && <LiveDot />}
        <PixelText size="large">{t('feed.coderCount', { value: feed.totalCount })}</PixelText>
        <Text variant="subheading">
          {t(isDataCurrent ? 'feed.codingNow' : 'feed.codingEarlier')}
        </Text>
      </View>
    </View>
  );
}

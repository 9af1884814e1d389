import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/packages/components/stack-screen';
import { FeedList } from '@/packages/features/feed/feed-list';

export function LiveFeedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('feed.title')} isScrollable={false}>
      <FeedList />
    </StackScreen>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientError } from '@/packages/api/api-error';
import { useIsOnline } from '@/packages/api/connection-status';
import type { Slime } from '@/packages/api/types';
import { translateError } from '@/packages/lib/i18n/translate-error';

import { EmptyState } from './empty-state';
import { Button } from './ui/button';
import { IconButton } from './ui/icon-button';
import { ListGroup, ListRow } from './ui/list-row';
import { SkeletonGroup } from './ui/skeleton';

const OFFLINE_SLIME: Slime = { color: 0, sproutLevel: 1, eyes: 'eyes_sleepy' };
const ERROR_SLIME: Slime = { color: 0, sproutLevel: 1, outfit: 'outfit_raincoat' };

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** `<Skeleton>` blocks in the shape of the content. */
  skeleton: ReactNode;
  /** For one section of a screen: the offline and error states take a row, with no picture. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh, or else its offline, error or loading state. */
export function QueryView<Data>({
  query,
  skeleton,
  isInline = false,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOffline = query.isPaused || (query.isError && !isOnline);

  if (query.data !== undefined) return children(query.data);
  if (!isOffline && !query.isError) return <SkeletonGroup>{skeleton}</SkeletonGroup>;

  const title = isOffline ? t('common.notCachedTitle') : t('common.errorTitle');
  const message = isOffline ? t('common.notCachedMessage') : translateError(query.error);
  const canRetry = !isOffline && isTransientError(query.error);
  const retryProps = {
    icon: 'refresh',
    label: t('common.retry'),
    isLoading: query.isFetching,
    onPress: query.refetch,
  } as const;

  if (isInline) {
    return (
      <ListGroup>
        <ListRow
          icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
          title={title}
          description={message}
          trailing={canRetry && <IconButton {...retryProps} />}
        />
      </ListGroup>
    );
  }
  return (
    <EmptyState
      slime={isOffline ? OFFLINE_SLIME : ERROR_SLIME}
      island={isOffline ? 'night' : 'rain'}
      title={title}
      message={message}
    >
      {canRetry && <Button variant="secondary" {...retryProps} />}
    </EmptyState>
  );
}

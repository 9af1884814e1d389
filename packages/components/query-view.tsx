import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Slime } from '@/packages/api/types';
import { translateError } from '@/packages/lib/i18n/translate-error';

import { EmptyState } from './empty-state';
import { Button } from './ui/button';
import { SkeletonGroup } from './ui/skeleton';

const ERROR_SLIME: Slime = { color: 0, sproutLevel: 1, eyes: 'eyes_sleepy' };

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** `<Skeleton>` blocks in the shape of the content. */
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh, or else its offline, error or loading state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();

  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        slime={ERROR_SLIME}
        title={t('common.notCachedTitle')}
        message={t('common.notCachedMessage')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        slime={ERROR_SLIME}
        title={t('common.errorTitle')}
        message={translateError(query.error)}
      >
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={query.refetch}
        />
      </EmptyState>
    );
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockedUsers, useUnblockUser } from '@/packages/api/queries/moderation';
import { useUser } from '@/packages/api/queries/user';
import type { BlockedUser } from '@/packages/api/types';
import { EmptyState } from '@/packages/components/empty-state';
import { ListContent } from '@/packages/components/list-content';
import { QueryView } from '@/packages/components/query-view';
import { Button } from '@/packages/components/ui/button';
import { Card } from '@/packages/components/ui/card';
import { ListRow } from '@/packages/components/ui/list-row';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';

export function BlockedUserList(): ReactNode {
  const { t } = useTranslation();
  const { slime } = useUser();
  const blockedUsersQuery = useBlockedUsers();
  const blockedUsers = blockedUsersQuery.data ?? [];

  return (
    <ListContent
      data={blockedUsers}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => <BlockedUserRow user={item} />}
      ListHeaderComponent={
        blockedUsers.length > 0 ? (
          <Text className="pb-4 text-muted">{t('settings.blocked.hint')}</Text>
        ) : null
      }
      ListEmptyComponent={
        <QueryView query={blockedUsersQuery} skeleton={<BlockedUsersSkeleton />}>
          {() => (
            <EmptyState
              slime={{ ...slime, eyes: 'eyes_happy' }}
              title={t('settings.blocked.emptyTitle')}
              message={t('settings.blocked.emptyMessage')}
            />
          )}
        </QueryView>
      }
    />
  );
}

function BlockedUsersSkeleton(): ReactNode {
  return (
    <>
      <Skeleton className="mt-1 h-3.5" />
      <Skeleton className="mb-1 h-3.5 w-3/4" />
      <Skeleton className="h-[68px]" />
      <Skeleton className="h-[68px]" />
    </>
  );
}

function BlockedUserRow({ user }: { user: BlockedUser }): ReactNode {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser(user.userId);

  return (
    <Card className="mb-2 p-1">
      <ListRow
        icon="ban-outline"
        title={user.displayName}
        trailing={
          <Button
            variant="secondary"
            size="compact"
            label={t('settings.blocked.unblock')}
            isLoading={unblockUser.isPending}
            onPress={unblockUser.mutate}
          />
        }
      />
    </Card>
  );
}

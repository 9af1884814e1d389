import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox } from '@/packages/api/queries/inbox';
import { useUser } from '@/packages/api/queries/user';
import { EmptyState } from '@/packages/components/empty-state';
import { ListContent } from '@/packages/components/list-content';
import { QueryView } from '@/packages/components/query-view';
import { RowSkeletons } from '@/packages/components/row-skeletons';
import { Button } from '@/packages/components/ui/button';
import { useNow } from '@/packages/lib/use-now';

import { InboxRow } from './inbox-row';
import { useNewMessageIds } from './use-new-message-ids';

export function InboxList(): ReactNode {
  const inboxQuery = useInbox();
  const now = useNow(60_000);
  const messages = inboxQuery.data?.messages ?? [];
  const newIds = useNewMessageIds(messages);

  return (
    <ListContent
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <InboxRow message={item} isNew={newIds.has(item.id)} now={now} />}
      ListEmptyComponent={
        <QueryView query={inboxQuery} skeleton={<RowSkeletons rowCount={6} />}>
          {() => <EmptyInbox />}
        </QueryView>
      }
    />
  );
}

function EmptyInbox(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      slime={{ ...useUser().slime, weapon: 'weapon_heart_wand' }}
      title={t('teams.inbox.emptyTitle')}
      message={t('teams.inbox.emptyMessage')}
    >
      <Button
        variant="secondary"
        label={t('teams.inbox.emptyAction')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Teams' }, { pop: true })}
      />
    </EmptyState>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox } from '@/packages/api/queries/inbox';
import { useTeams } from '@/packages/api/queries/teams';
import { useUser } from '@/packages/api/queries/user';
import { EmptyState } from '@/packages/components/empty-state';
import { ListContent } from '@/packages/components/list-content';
import { UserSheet } from '@/packages/components/moderation/user-sheet';
import { QueryView } from '@/packages/components/query-view';
import { RowSkeletons } from '@/packages/components/row-skeletons';
import { Card } from '@/packages/components/ui/card';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';

import { useRecentMessages } from '../messages/use-recent-messages';
import { TeamsTabButton } from '../teams-tab-button';

import { groupMessages, type MessageGroup } from './group-messages';
import { InboxRow } from './inbox-row';
import { MessageSummary } from './message-summary';
import { SenderScene } from './sender-scene';
import { useNewMessageIds } from './use-new-message-ids';

const SKELETON = (
  <>
    <Skeleton className="h-[156px]" />
    <RowSkeletons rowCount={5} />
  </>
);

export function InboxList(): ReactNode {
  const { t } = useTranslation();
  const inboxQuery = useInbox();
  const teams = useTeams().data?.teams;
  const getRecentMessages = useRecentMessages();
  const [selectedGroup, setSelectedGroup] = useState<MessageGroup | null>(null);
  const messages = inboxQuery.data?.messages ?? [];
  const newIds = useNewMessageIds(messages);
  const groups = groupMessages(messages);
  const sectionNames = groups.map(({ message }) => (newIds.has(message.id) ? 'new' : 'earlier'));

  return (
    <>
      <ListContent
        data={groups}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item, index }) => (
          <>
            {sectionNames[index] !== sectionNames[index - 1] && (
              <Text role="heading" variant="subheading" className="pb-1 pt-4">
                {t(`teams.inbox.${sectionNames[index]}`)}
              </Text>
            )}
            <InboxRow
              group={item}
              replyTeamId={teams?.find(({ id }) => id === item.message.teamId)?.id}
              outgoingMessages={getRecentMessages(item.message.fromUserId)}
              onPress={() => setSelectedGroup(item)}
            />
          </>
        )}
        ListHeaderComponent={<SenderScene messages={messages} />}
        ListEmptyComponent={
          <QueryView query={inboxQuery} skeleton={SKELETON}>
            {() => <EmptyInbox />}
          </QueryView>
        }
      />
      {selectedGroup && (
        <SenderSheet group={selectedGroup} onClose={() => setSelectedGroup(null)} />
      )}
    </>
  );
}

function SenderSheet({ group, onClose }: { group: MessageGroup; onClose: () => void }): ReactNode {
  const { fromUserId: userId, fromDisplayName: displayName } = group.message;
  return (
    <UserSheet user={{ userId, displayName }} onClose={onClose}>
      <Card className="py-1 pl-2">
        <MessageSummary group={group} />
      </Card>
    </UserSheet>
  );
}

function EmptyInbox(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      slime={{ ...useUser().slime, weapon: 'weapon_heart_wand' }}
      title={t('teams.inbox.emptyTitle')}
      message={t('teams.inbox.emptyMessage')}
    >
      <TeamsTabButton />
    </EmptyState>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  hasSameKindAndRecipient,
  useDismissRejections,
  useOutgoingMessages,
} from '@/packages/api/queries/team-messages';
import { Card } from '@/packages/components/ui/card';
import { Icon } from '@/packages/components/ui/icon';
import { IconButton } from '@/packages/components/ui/icon-button';
import { Text } from '@/packages/components/ui/text';
import { translateError } from '@/packages/lib/i18n/translate-error';

/** Lists the kudos and nudges that the server rejected, once per recipient, until dismissed. */
export function RejectedMessages({ teamId }: { teamId?: string }): ReactNode {
  const { t } = useTranslation();
  const dismissRejections = useDismissRejections();
  const rejectedMessages = useOutgoingMessages().filter(
    (message) => message.status === 'error' && (!teamId || message.teamId === teamId),
  );
  const distinctMessages = rejectedMessages.filter(
    (message) =>
      message === rejectedMessages.findLast((other) => hasSameKindAndRecipient(message, other)),
  );

  return distinctMessages.map((message) => (
    <Card key={message.id} className="flex-row items-center gap-3 bg-danger-tint py-2.5 pr-1">
      <Icon name="alert-circle-outline" color="danger" />
      <View accessible className="flex-1">
        <Text variant="label" className="text-danger">
          {t(`teams.${message.kind}.rejected`, { name: message.toDisplayName })}
        </Text>
        <Text variant="caption" className="text-danger">
          {translateError(message.error)}
        </Text>
      </View>
      <IconButton
        variant="ghost"
        icon="close"
        label={t('common.close')}
        onPress={() => dismissRejections(message)}
      />
    </Card>
  ));
}

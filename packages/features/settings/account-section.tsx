import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/packages/api/queries/auth';
import { useOutgoingMessages } from '@/packages/api/queries/team-messages';
import { useUser } from '@/packages/api/queries/user';
import { Confirmation } from '@/packages/components/confirmation';
import { Banner } from '@/packages/components/ui/banner';
import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { Section } from '@/packages/components/ui/section';
import { Sheet } from '@/packages/components/ui/sheet';

import { ExportRow } from './export-row';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Section title={t('settings.account.title')}>
      <ListGroup>
        <ExportRow />
        <ListRow
          icon="log-out-outline"
          title={t('common.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('settings.delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Section>
  );
}

function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const signOut = useSignOut();
  const hasQueuedMessages = useOutgoingMessages().some(({ status }) => status === 'pending');

  return (
    <Sheet title={t('settings.account.signOutTitle')} onClose={onClose}>
      <Confirmation
        message={t('settings.account.signOutMessage', { email })}
        confirmLabel={t('common.signOut')}
        mutation={signOut}
        onConfirm={signOut.mutate}
        onCancel={onClose}
      >
        {hasQueuedMessages && (
          <Banner
            tone="warning"
            icon="time-outline"
            message={t('settings.account.queuedMessagesWarning')}
          />
        )}
      </Confirmation>
    </Sheet>
  );
}

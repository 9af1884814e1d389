import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteAccount } from '@/packages/api/queries/account';
import { useUser } from '@/packages/api/queries/user';
import { Confirmation } from '@/packages/components/confirmation';
import { useShowToast } from '@/packages/components/toast';
import { Button } from '@/packages/components/ui/button';
import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { Sheet } from '@/packages/components/ui/sheet';
import { Text } from '@/packages/components/ui/text';
import { Landscape } from '@/packages/sprites/landscape';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';

import { BillingWarning } from './billing-warning';
import { ExportRow } from './export-row';

export function AccountDeletion(): ReactNode {
  const { t } = useTranslation();
  const { slime } = useUser();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <View className="overflow-hidden rounded-3xl">
        <Landscape season="autumn" skyPhase="dusk" height={132}>
          <SlimeAvatar slime={{ ...slime, eyes: 'eyes_sleepy' }} />
        </Landscape>
      </View>
      <BillingWarning />
      <Text role="heading" variant="heading" className="mt-2">
        {t('settings.delete.headline')}
      </Text>
      <ListGroup>
        <ListRow icon="flower-outline" title={t('settings.delete.garden')} />
        <ListRow icon="leaf-outline" title={t('settings.delete.history')} />
        <ListRow
          icon="laptop-outline"
          title={t('settings.delete.devices')}
          description={t('settings.delete.devicesDescription')}
        />
        <ListRow
          icon="people-outline"
          title={t('settings.delete.teams')}
          description={t('settings.delete.teamsDescription')}
        />
      </ListGroup>
      <ListGroup>
        <ExportRow />
      </ListGroup>
      <Button
        variant="destructive"
        className="mt-auto"
        label={t('settings.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function DeletionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const showToast = useShowToast();
  const deleteAccount = useDeleteAccount(() => showToast(t('settings.delete.done')));

  return (
    <Sheet title={t('settings.delete.confirmTitle')} onClose={onClose}>
      <Confirmation
        message={t('settings.delete.confirmMessage', { email })}
        confirmLabel={t('settings.delete.confirm')}
        mutation={deleteAccount}
        onConfirm={deleteAccount.mutate}
        onCancel={onClose}
      />
    </Sheet>
  );
}

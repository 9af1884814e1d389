import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRenameDevice, useRevokeDevice } from '@/packages/api/queries/devices';
import type { Device } from '@/packages/api/types';
import { Confirmation } from '@/packages/components/confirmation';
import { ErrorBanner } from '@/packages/components/error-banner';
import { Button } from '@/packages/components/ui/button';
import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { Sheet } from '@/packages/components/ui/sheet';
import { TextField } from '@/packages/components/ui/text-field';
import { splitFormError } from '@/packages/lib/form-error';

import { DeviceRow, OPERATING_SYSTEMS } from './device-row';
import { HookCommand } from './hook-command';

interface DeviceSheetProps {
  device: Device;
  onClose: () => void;
}

type SheetView = 'overview' | 'rename' | 'revoke';

export function DeviceSheet({ device, onClose }: DeviceSheetProps): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<SheetView>('overview');
  const revokeDevice = useRevokeDevice(device.id);

  if (view === 'rename') {
    return (
      <Sheet title={t('devices.rename')} onClose={onClose}>
        <RenameForm device={device} onClose={onClose} />
      </Sheet>
    );
  }
  if (view === 'revoke') {
    return (
      <Sheet title={t('devices.revokeTitle', { name: device.name })} onClose={onClose}>
        <Confirmation
          message={t('devices.revokeMessage')}
          confirmLabel={t('devices.revokeConfirm')}
          mutation={revokeDevice}
          onConfirm={() => revokeDevice.mutate(undefined, { onSuccess: onClose })}
          onCancel={() => setView('overview')}
        >
          <HookCommand name="uninstall" />
        </Confirmation>
      </Sheet>
    );
  }
  return (
    <Sheet title={device.name} onClose={onClose}>
      <ListGroup>
        <DeviceRow device={device} title={OPERATING_SYSTEMS[device.os].name} />
        <View className="px-3 pb-1.5 pt-1">
          <HookCommand name="status" />
        </View>
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="create-outline"
          title={t('devices.rename')}
          onPress={() => setView('rename')}
        />
        <ListRow
          isDestructive
          icon="unlink-outline"
          title={t('devices.revoke')}
          onPress={() => setView('revoke')}
        />
      </ListGroup>
    </Sheet>
  );
}

function RenameForm({ device, onClose }: DeviceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { name: device.name } });
  const renameDevice = useRenameDevice(device.id);
  const { fieldMessage, bannerError } = splitFormError(renameDevice.error, ['invalid_device_name']);

  const submitForm = handleSubmit(({ name }) => renameDevice.mutate(name, { onSuccess: onClose }));

  return (
    <>
      <TextField
        autoFocus
        control={control}
        name="name"
        label={t('devices.nameLabel')}
        requiredMessage={t('errors.invalid_device_name')}
        errorMessage={fieldMessage}
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={bannerError} />
      <Button label={t('common.save')} isLoading={renameDevice.isPending} onPress={submitForm} />
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRenameDevice, useRevokeDevice } from '@/packages/api/queries/devices';
import type { Device } from '@/packages/api/types';
import { Confirmation } from '@/packages/components/confirmation';
import { ErrorBanner } from '@/packages/components/error-banner';
import { Button } from '@/packages/components/ui/button';
import { Sheet } from '@/packages/components/ui/sheet';
import { TextField } from '@/packages/components/ui/text-field';
import { splitFormError } from '@/packages/lib/form-error';

interface DeviceSheetProps {
  device: Device;
  onClose: () => void;
}

export function DeviceSheet({ device, onClose }: DeviceSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const revokeDevice = useRevokeDevice(device.id);

  return isConfirming ? (
    <Sheet title={t('devices.revokeTitle', { name: device.name })} onClose={onClose}>
      <Confirmation
        message={t('devices.revokeMessage')}
        confirmLabel={t('devices.revokeConfirm')}
        mutation={revokeDevice}
        onConfirm={() => revokeDevice.mutate(undefined, { onSuccess: onClose })}
        onCancel={() => setIsConfirming(false)}
      />
    </Sheet>
  ) : (
    <Sheet title={device.name} onClose={onClose}>
      <RenameForm device={device} onClose={onClose} />
      <Button
        variant="destructive"
        label={t('devices.revoke')}
        onPress={() => setIsConfirming(true)}
      />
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

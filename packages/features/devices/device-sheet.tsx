import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRenameDevice, useRevokeDevice } from '@/packages/api/queries/devices';
import type { Device } from '@/packages/api/types';
import { Confirmation } from '@/packages/components/confirmation';
import { ErrorBanner } from '@/packages/components/error-banner';
import { MenuSheet, type MenuAction } from '@/packages/components/menu-sheet';
import { Button } from '@/packages/components/ui/button';
import { ListGroup } from '@/packages/components/ui/list-row';
import { TextField } from '@/packages/components/ui/text-field';
import { splitFormError } from '@/packages/lib/form-error';

import { DeviceRow, OPERATING_SYSTEMS } from './device-row';
import { HookCommand } from './hook-command';

interface DeviceSheetProps {
  device: Device;
  onClose: () => void;
}

export function DeviceSheet({ device, onClose }: DeviceSheetProps): ReactNode {
  const { t } = useTranslation();
  const revokeDevice = useRevokeDevice(device.id);

  const actions: MenuAction[] = [
    {
      label: t('devices.rename'),
      icon: 'create-outline',
      renderContent: () => <RenameForm device={device} onClose={onClose} />,
    },
    {
      label: t('devices.revoke'),
      sheetTitle: t('devices.revokeTitle', { name: device.name }),
      icon: 'unlink-outline',
      isDestructive: true,
      renderContent: (showMenu) => (
        <Confirmation
          message={t('devices.revokeMessage')}
          confirmLabel={t('devices.revokeConfirm')}
          mutation={revokeDevice}
          onConfirm={() => revokeDevice.mutate(undefined, { onSuccess: onClose })}
          onCancel={showMenu}
        >
          <HookCommand name="uninstall" />
        </Confirmation>
      ),
    },
  ];

  return (
    <MenuSheet title={device.name} actions={actions} onClose={onClose}>
      <ListGroup>
        <DeviceRow device={device} title={OPERATING_SYSTEMS[device.os].name} />
      </ListGroup>
      <HookCommand name="status" />
    </MenuSheet>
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

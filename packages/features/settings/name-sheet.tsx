import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateUser, useUser } from '@/packages/api/queries/user';
import { DisplayNameField } from '@/packages/components/display-name-field';
import { Button } from '@/packages/components/ui/button';
import { Sheet } from '@/packages/components/ui/sheet';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName } });
  const updateUser = useUpdateUser({ suppressErrorToast: true });

  const submitForm = handleSubmit((values) => updateUser.mutate(values, { onSuccess: onClose }));

  return (
    <Sheet title={t('settings.profile.editName')} onClose={onClose}>
      <DisplayNameField
        autoFocus
        control={control}
        error={updateUser.error}
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} isLoading={updateUser.isPending} onPress={submitForm} />
    </Sheet>
  );
}

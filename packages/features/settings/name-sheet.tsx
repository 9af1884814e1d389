import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateUser, useUser } from '@/packages/api/queries/user';
import { ErrorBanner } from '@/packages/components/error-banner';
import { Button } from '@/packages/components/ui/button';
import { Sheet } from '@/packages/components/ui/sheet';
import { TextField } from '@/packages/components/ui/text-field';
import { splitFormError } from '@/packages/lib/form-error';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName } });
  const updateUser = useUpdateUser({ suppressErrorToast: true });
  const { fieldMessage, bannerError } = splitFormError(updateUser.error, [
    'invalid_display_name',
    'name_not_allowed',
  ]);

  const submitForm = handleSubmit((values) => updateUser.mutate(values, { onSuccess: onClose }));

  return (
    <Sheet title={t('settings.profile.editName')} onClose={onClose}>
      <TextField
        autoFocus
        control={control}
        name="displayName"
        label={t('settings.profile.nameLabel')}
        requiredMessage={t('errors.invalid_display_name')}
        errorMessage={fieldMessage}
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={bannerError} />
      <Button label={t('common.save')} isLoading={updateUser.isPending} onPress={submitForm} />
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateUser } from '@/packages/api/queries/user';
import { ErrorBanner } from '@/packages/components/error-banner';
import { Button } from '@/packages/components/ui/button';
import { TextField } from '@/packages/components/ui/text-field';
import { splitFormError } from '@/packages/lib/form-error';

interface ProfileFormProps {
  slimeColor: number;
  onSaved: () => void;
}

export function ProfileForm({ slimeColor, onSaved }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: '' } });
  const updateUser = useUpdateUser({ suppressErrorToast: true });
  const { fieldMessage, bannerError } = splitFormError(updateUser.error, [
    'invalid_display_name',
    'name_not_allowed',
  ]);

  const submitForm = handleSubmit(({ displayName }) =>
    updateUser.mutate({ displayName, slimeColor }, { onSuccess: onSaved }),
  );

  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t('onboarding.nameLabel')}
        placeholder={t('onboarding.namePlaceholder')}
        requiredMessage={t('errors.invalid_display_name')}
        errorMessage={fieldMessage}
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={bannerError} />
      <Button label={t('common.continue')} isLoading={updateUser.isPending} onPress={submitForm} />
    </>
  );
}

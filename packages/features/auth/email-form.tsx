import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '@/packages/api/api-error';
import { useRequestSignInCode } from '@/packages/api/queries/auth';
import { ErrorBanner } from '@/packages/components/error-banner';
import { Button } from '@/packages/components/ui/button';
import { TextField } from '@/packages/components/ui/text-field';
import { splitFormError } from '@/packages/lib/form-error';

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const requestCode = useRequestSignInCode();
  const { fieldMessage, bannerError } = splitFormError(requestCode.error, ['invalid_email']);

  const submitForm = handleSubmit(({ email }) => {
    // A second request would void the code of the first.
    if (requestCode.isPending) return;
    requestCode.mutate(email, { onSuccess: () => onCodeSent(email.trim()) });
  });

  return (
    <>
      <TextField
        control={control}
        name="email"
        label={t('auth.emailLabel')}
        placeholder="you@example.com"
        requiredMessage={t('auth.emailRequired')}
        errorMessage={fieldMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={bannerError} />
      <Button
        label={isConnectionError(bannerError) ? t('common.retry') : t('auth.sendCode')}
        isLoading={requestCode.isPending}
        onPress={submitForm}
      />
    </>
  );
}

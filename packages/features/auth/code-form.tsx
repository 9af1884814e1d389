import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '@/packages/api/api-error';
import { useRequestSignInCode, useSignIn } from '@/packages/api/queries/auth';
import { ErrorBanner } from '@/packages/components/error-banner';
import { useShowToast } from '@/packages/components/toast';
import { Button } from '@/packages/components/ui/button';
import { TextField } from '@/packages/components/ui/text-field';
import { splitFormError } from '@/packages/lib/form-error';

const CODE_LENGTH = 6;

function isCodeComplete(text: string): boolean {
  return text.match(/[0-9０-９]/g)?.length === CODE_LENGTH;
}

export function CodeForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { code: '' } });
  const signIn = useSignIn();
  const requestCode = useRequestSignInCode();
  const { fieldMessage, bannerError } = splitFormError(signIn.error, ['invalid_sign_in_code']);

  const submitForm = handleSubmit(({ code }) => {
    if (!signIn.isPending) signIn.mutate({ email, code });
  });

  function submitCompleteCode(text: string): void {
    if (isCodeComplete(text)) void submitForm();
  }

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess() {
        reset();
        signIn.reset();
        showToast(t('auth.codeResent'));
      },
    });
  }

  return (
    <>
      <TextField
        control={control}
        name="code"
        label={t('auth.codeLabel')}
        requiredMessage={t('auth.codeRequired')}
        errorMessage={fieldMessage}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        className="min-h-16 text-center text-[28px] font-bold tracking-[8px]"
        onChangeText={submitCompleteCode}
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={bannerError ?? requestCode.error} />
      <Button
        label={isConnectionError(bannerError) ? t('common.retry') : t('auth.signIn')}
        isLoading={signIn.isPending}
        onPress={submitForm}
      />
      <Button
        variant="ghost"
        size="compact"
        label={t('auth.resendCode')}
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </>
  );
}

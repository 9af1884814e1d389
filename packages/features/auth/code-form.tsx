import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isConnectionError } from '@/packages/api/api-error';
import { useSignIn } from '@/packages/api/queries/auth';
import { ErrorBanner } from '@/packages/components/error-banner';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';
import { splitFormError } from '@/packages/lib/form-error';

import { CodeField } from './code-field';
import { ResendButton } from './resend-button';
import { CODE_LENGTH } from './sign-in-code';

export function CodeForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, clearErrors } = useForm({
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({
    control,
    name: 'code',
    // The server would count an incomplete code as a wrong try.
    rules: { validate: (code) => code.length === CODE_LENGTH || t('auth.codeRequired') },
  });
  const signIn = useSignIn();
  const { fieldMessage, bannerError } = splitFormError(signIn.error, ['invalid_sign_in_code']);

  const submitForm = handleSubmit(({ code }) => signIn.mutate({ email, code }));

  function changeCode(code: string): void {
    if (signIn.isPending) return;
    field.onChange(code);
    clearErrors();
    signIn.reset();
    if (code.length === CODE_LENGTH) signIn.mutate({ email, code });
  }

  return (
    <>
      <CodeField
        code={field.value}
        errorMessage={fieldState.error?.message ?? fieldMessage}
        onChange={changeCode}
      />
      <ErrorBanner error={bannerError} />
      <Button
        label={isConnectionError(bannerError) ? t('common.retry') : t('auth.signIn')}
        isLoading={signIn.isPending}
        onPress={submitForm}
      />
      <View className="gap-1 pt-1">
        <Text variant="caption" className="text-center">
          {t('auth.noEmailHint')}
        </Text>
        <ResendButton email={email} onSent={() => changeCode('')} />
      </View>
    </>
  );
}

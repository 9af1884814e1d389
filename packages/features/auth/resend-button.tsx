import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestSignInCode } from '@/packages/api/queries/auth';
import { ErrorBanner } from '@/packages/components/error-banner';
import { useShowToast } from '@/packages/components/toast';
import { Button } from '@/packages/components/ui/button';
import { useRemainingSeconds } from '@/packages/lib/use-remaining-seconds';

/** An email gets 5 codes an hour and each voids the last, so repeated taps would lock it out. */
const COOLDOWN_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendButton({ email, onSent }: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const requestCode = useRequestSignInCode();
  const remainingSeconds = useRemainingSeconds(
    requestCode.submittedAt,
    requestCode.isSuccess ? COOLDOWN_SECONDS : 0,
  );

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess() {
        onSent();
        showToast(t('auth.codeResent'));
      },
    });
  }

  return (
    <>
      <ErrorBanner error={requestCode.error} />
      <Button
        variant="ghost"
        size="compact"
        label={
          remainingSeconds > 0
            ? t('auth.resendCountdown', { seconds: remainingSeconds })
            : t('auth.resendCode')
        }
        isLoading={requestCode.isPending}
        isDisabled={remainingSeconds > 0}
        onPress={resendCode}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRotateInviteCode } from '@/packages/api/queries/teams';
import type { Team } from '@/packages/api/types';
import { ErrorBanner } from '@/packages/components/error-banner';
import { useShowToast } from '@/packages/components/toast';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';

interface CodeRotationProps {
  teamId: string;
  message: string;
  /** Called once the code is rotated or kept. */
  onFinish: () => void;
}

/** Sheet content that offers to rotate the invite code. */
export function CodeRotation({ teamId, message, onFinish }: CodeRotationProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const rotateCode = useRotateInviteCode(teamId);

  function handleSuccess({ inviteCode }: Team): void {
    onFinish();
    showToast(t('teams.rotate.done', { code: inviteCode }));
  }

  return (
    <>
      <Text className="mb-1 text-muted">{message}</Text>
      <ErrorBanner error={rotateCode.error} />
      <Button
        label={t('teams.rotate.confirm')}
        isLoading={rotateCode.isPending}
        onPress={() => rotateCode.mutate(undefined, { onSuccess: handleSuccess })}
      />
      <Button variant="ghost" label={t('teams.rotate.keep')} onPress={onFinish} />
    </>
  );
}

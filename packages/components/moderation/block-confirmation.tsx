import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockUser } from '@/packages/api/queries/moderation';
import type { BlockedUser } from '@/packages/api/types';

import { Confirmation } from '../confirmation';
import { useShowToast } from '../toast';

interface BlockConfirmationProps {
  user: BlockedUser;
  onBlocked: () => void;
  onCancel: () => void;
}

export function BlockConfirmation({
  user,
  onBlocked,
  onCancel,
}: BlockConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const blockUser = useBlockUser(user.userId);

  function handleSuccess(): void {
    onBlocked();
    showToast(t('feed.moderation.blocked', { name: user.displayName }));
  }

  return (
    <Confirmation
      message={t('feed.moderation.blockMessage')}
      confirmLabel={t('feed.moderation.block')}
      mutation={blockUser}
      onConfirm={() => blockUser.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onCancel}
    />
  );
}

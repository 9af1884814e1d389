import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Team } from '@/packages/api/types';
import { useServices } from '@/packages/platform/services';

/** Returns a function that opens the share sheet with the team's invite. A failure shows a toast. */
export function useShareInvite({ name, inviteCode, inviteUrl }: Team): () => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: () => sharing.shareText(t('teams.invite.text', { name, inviteCode, inviteUrl })),
  }).mutate;
}

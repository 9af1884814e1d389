import { useTranslation } from 'react-i18next';

import { useMessageSettledListener } from '@/packages/api/queries/team-messages';
import { useShowToast } from '@/packages/components/toast';
import { translateError } from '@/packages/lib/i18n/translate-error';

/** Announces the result of each kudos and nudge. A replay can finish on any screen. */
export function useMessageToasts(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  useMessageSettledListener(({ kind, toDisplayName: name }, error) => {
    if (error) {
      showToast(`${t(`teams.${kind}.rejected`, { name })}\n${translateError(error)}`, 'error');
    } else {
      showToast(t(`teams.${kind}.sent`, { name }));
    }
  });
}

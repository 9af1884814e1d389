import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/packages/api/queries/user';
import { useShowToast } from '@/packages/components/toast';

/** Confirms the account's first event with a toast, and calls `onFirstEvent`. */
export function useFirstEvent(onFirstEvent: () => void): void {
  const { t } = useTranslation();
  const { hasActivity } = useUser();
  const showToast = useShowToast();

  const reportFirstEvent = useEffectEvent(() => {
    showToast(t('devices.steps.firstEvent.done'));
    onFirstEvent();
  });

  useEffect(() => {
    if (hasActivity) reportFirstEvent();
  }, [hasActivity]);
}

import { useLayoutEffect } from 'react';

import { i18n } from '@/packages/lib/i18n';
import { useServices } from '@/packages/platform/services';

/** Removes the previous account's language, alerts, widget data and data export from the phone. */
export function useSignedOutReset(): void {
  const { localization, push, sharing, widgets } = useServices();

  useLayoutEffect(() => {
    void i18n.changeLanguage(localization.getLocale());
    void Promise.allSettled([
      push.unregister(),
      widgets.clearSummary(),
      sharing.deleteSharedFiles(),
    ]);
  }, [localization, push, sharing, widgets]);
}

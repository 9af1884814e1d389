import { useEffect, useEffectEvent, useLayoutEffect } from 'react';

import { useIsOnline } from '@/packages/api/connection-status';
import { useUpdateUser } from '@/packages/api/queries/user';
import type { User } from '@/packages/api/types';
import { useIsForeground } from '@/packages/api/use-is-foreground';
import { i18n } from '@/packages/lib/i18n';
import { useServices } from '@/packages/platform/services';

/** Shows the app in the user's language, and tells the server the phone's time zone. */
export function useUserLocalization(user: User | undefined): void {
  const { localization } = useServices();
  const updateUser = useUpdateUser({ suppressErrorToast: true });
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const locale = user?.locale;
  const canReportTimeZone = user !== undefined && isOnline && isForeground;

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale ?? localization.getLocale());
  }, [locale, localization]);

  // A change of `user.timeZone` is no trigger: two phones in two zones would overwrite it forever.
  const reportTimeZone = useEffectEvent(() => {
    const timeZone = localization.getTimeZone();
    if (timeZone !== user?.timeZone) updateUser.mutate({ timeZone });
  });

  useEffect(() => {
    if (canReportTimeZone) reportTimeZone();
  }, [canReportTimeZone]);
}

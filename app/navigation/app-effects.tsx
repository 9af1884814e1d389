import type { ReactNode } from 'react';

import { useScreenPrefetch } from '@/packages/api/use-screen-prefetch';
import { useDateRollover } from '@/packages/features/activity/use-date-rollover';
import { useAlertNavigation } from '@/packages/features/alerts/use-alert-navigation';
import { usePushRegistration } from '@/packages/features/alerts/use-push-registration';
import { usePurchaseSync } from '@/packages/features/paywall/use-purchase-sync';
import { useWaitingAnnouncement } from '@/packages/features/sessions/use-waiting-announcement';
import { useMessageToasts } from '@/packages/features/teams/messages/use-message-toasts';
import { useWidgetSync } from '@/packages/features/widgets/use-widget-sync';

/** Work that goes on whichever screen is open. As a leaf, its updates render no screen again. */
export function AppEffects(): ReactNode {
  useScreenPrefetch();
  useDateRollover();
  useWaitingAnnouncement();
  usePushRegistration();
  useAlertNavigation();
  useMessageToasts();
  usePurchaseSync();
  useWidgetSync();
  return null;
}

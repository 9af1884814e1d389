import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/packages/api/connection-status';
import { useRegisterPushToken } from '@/packages/api/queries/push-tokens';
import { useIsForeground } from '@/packages/api/use-is-foreground';
import { useServices } from '@/packages/platform/services';

import { usePushPermission } from './use-push-permission';

/** Sends the push token to the server on each return to the app, and whenever it rotates. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const { mutate: registerToken } = useRegisterPushToken();
  const isGranted = usePushPermission() === 'granted';
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  // Registering again renames Android's notification channels.
  const { language } = useTranslation().i18n;

  useEffect(() => {
    if (!isGranted || !isOnline || !isForeground) return;
    push.register().then(registerToken, (error) => console.warn('push.register failed:', error));
  }, [push, registerToken, isGranted, isOnline, isForeground, language]);

  useEffect(() => {
    if (isGranted) return push.addTokenListener(registerToken);
  }, [push, registerToken, isGranted]);
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/packages/components/link-card';
import { useServices } from '@/packages/platform/services';
import { Sprite } from '@/packages/sprites/sprite';

import { usePushPermission, useRequestPushPermission } from './use-push-permission';

interface PushPermissionCardProps {
  /** False where a reminder would be out of place for a user who has declined. */
  isVisibleWhenDenied?: boolean;
}

/** Asks for the notification permission or, once it is denied, links to the system's settings. */
export function PushPermissionCard({
  isVisibleWhenDenied = true,
}: PushPermissionCardProps): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const permission = usePushPermission();
  const { mutate: requestPermission } = useRequestPushPermission();

  const isDenied = permission === 'denied';
  const isVisible = permission === 'undetermined' || (isDenied && isVisibleWhenDenied);
  if (!isVisible) return null;
  return (
    <LinkCard
      isTinted
      leading={<Sprite name="glyph/bell" />}
      title={t(isDenied ? 'alerts.deniedTitle' : 'alerts.requestTitle')}
      description={t(isDenied ? 'alerts.deniedDescription' : 'alerts.requestDescription')}
      onPress={() => (isDenied ? push.openSystemSettings() : requestPermission())}
    />
  );
}

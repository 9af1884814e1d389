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

  if (permission === 'undetermined') {
    return (
      <LinkCard
        isTinted
        leading={<Sprite name="glyph/bell" />}
        title={t('alerts.requestTitle')}
        description={t('alerts.requestDescription')}
        onPress={() => requestPermission()}
      />
    );
  }
  if (permission === 'denied' && isVisibleWhenDenied) {
    return (
      <LinkCard
        isTinted
        leading={<Sprite name="glyph/bell" />}
        title={t('alerts.deniedTitle')}
        description={t('alerts.deniedDescription')}
        onPress={() => push.openSystemSettings()}
      />
    );
  }
  return null;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useIsServerUnreachable } from '@/packages/api/connection-status';

import { Banner } from './ui/banner';

/** It does not scroll away, so its text grows only a little. */
export function OfflineBanner({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isServerUnreachable = useIsServerUnreachable();

  if (isOnline && !isServerUnreachable) return null;
  const message = isOnline ? t('common.unreachableBanner') : t('common.offlineBanner');
  return (
    <Banner
      icon="cloud-offline-outline"
      message={message}
      maxFontSizeMultiplier={1.3}
      className={className}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useIsServerUnreachable } from '@/packages/api/connection-status';

import { Banner } from './ui/banner';

/** A card, or with `isFullWidth` a strip across the screen. */
export function OfflineBanner({ isFullWidth = false }: { isFullWidth?: boolean }): ReactNode {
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
      className={isFullWidth ? 'rounded-none px-5 py-1.5' : 'py-1.5'}
    />
  );
}

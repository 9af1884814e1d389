import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useIsServerUnreachable } from '@/packages/api/connection-status';

import { Banner } from './ui/banner';

const STRIP_CLASSES = 'rounded-none px-5 py-1.5';

/** A strip across the screen, unless `className` places it as a card. */
export function OfflineBanner({ className = STRIP_CLASSES }: { className?: string }): ReactNode {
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

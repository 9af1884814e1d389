import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/packages/api/api-error';
import { ErrorBanner } from '@/packages/components/error-banner';
import { Banner } from '@/packages/components/ui/banner';
import { useAnnouncement } from '@/packages/lib/use-announcement';

import { MAX_PINNED_FONT_SCALE } from './paywall-frame';
import type { Checkout } from './use-checkout';

const BANNER_STYLES = {
  pending: { tone: 'warning', icon: 'time-outline' },
  unverified: { tone: 'warning', icon: 'shield-checkmark-outline' },
  canceled: { tone: 'neutral', icon: 'information-circle-outline' },
  restoreCanceled: { tone: 'neutral', icon: 'information-circle-outline' },
  expired: { tone: 'neutral', icon: 'information-circle-outline' },
  nothingToRestore: { tone: 'neutral', icon: 'search-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

function NoticeBanner({ notice }: { notice: keyof typeof BANNER_STYLES }): ReactNode {
  const { t } = useTranslation();
  const message = t(`paywall.notices.${notice}`);
  useAnnouncement(message);
  return (
    <Banner
      {...BANNER_STYLES[notice]}
      message={message}
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
    />
  );
}

/** Says why the latest purchase or restore did not grant Pro. */
export function CheckoutNotice({ checkout }: { checkout: Checkout }): ReactNode {
  if (checkout.error instanceof ApiError) return <ErrorBanner error={checkout.error} />;
  const notice = checkout.error ? 'failed' : checkout.outcome;
  if (!notice || notice === 'active') return null;
  return <NoticeBanner notice={notice} />;
}

import type { ReactNode } from 'react';

import { isConnectionError } from '@/packages/api/api-error';
import { translateError } from '@/packages/lib/i18n/translate-error';
import { useAnnouncement } from '@/packages/lib/use-announcement';

import { Banner } from './ui/banner';

/** Shows a failed request's cause, or nothing when `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  const message = error ? translateError(error) : undefined;
  useAnnouncement(message);

  if (!message) return null;
  const icon = isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline';
  return <Banner tone="danger" icon={icon} message={message} />;
}

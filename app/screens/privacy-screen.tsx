import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/packages/components/legal-links';
import { StackScreen } from '@/packages/components/stack-screen';
import { DataOverview } from '@/packages/features/settings/data-overview';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.data.title')} isRefreshable={false}>
      <DataOverview />
      <LegalLinks />
    </StackScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/packages/components/stack-screen';
import { PushPermissionCard } from '@/packages/features/alerts/push-permission-card';
import { DeviceList } from '@/packages/features/devices/device-list';
import { FeedVisibilityRow } from '@/packages/features/feed/feed-visibility-row';
import { AboutFooter } from '@/packages/features/settings/about-footer';
import { AccountSection } from '@/packages/features/settings/account-section';
import { AlertSection } from '@/packages/features/settings/alert-section';
import { LanguageSection } from '@/packages/features/settings/language-section';
import { PrivacySection } from '@/packages/features/settings/privacy-section';
import { ProRow } from '@/packages/features/settings/pro-row';
import { ProfileCard } from '@/packages/features/settings/profile-card';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.settings')}>
      <ProfileCard />
      <ProRow />
      <DeviceList />
      <AlertSection>
        <PushPermissionCard />
      </AlertSection>
      <LanguageSection />
      <PrivacySection>
        <FeedVisibilityRow />
      </PrivacySection>
      <AccountSection />
      <AboutFooter />
    </StackScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/packages/components/tab-screen';
import { InstallCard } from '@/packages/features/devices/install-card';

export function ForestScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.forest')} subtitle="">
      <InstallCard />
    </TabScreen>
  );
}

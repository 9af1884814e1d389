import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '@/packages/api/queries/account';
import { useUser } from '@/packages/api/queries/user';
import { SwitchRow } from '@/packages/components/ui/switch-row';

export function FeedVisibilityRow(): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useSetting({
    savedValue: useUser().feedVisible,
    createUpdate: (feedVisible) => ({ feedVisible }),
  });

  return (
    <SwitchRow
      icon="radio-outline"
      title={t('feed.visibility.title')}
      description={t('feed.visibility.description')}
      value={isVisible}
      onChange={setIsVisible}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/packages/components/stack-screen';
import { CountryPicker } from '@/packages/features/settings/country-picker';

export function CountryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={t('settings.country.title')} isScrollable={false}>
      <CountryPicker onSaved={navigation.goBack} />
    </StackScreen>
  );
}

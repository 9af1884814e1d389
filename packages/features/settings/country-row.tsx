import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/packages/api/queries/user';
import { ListRow } from '@/packages/components/ui/list-row';
import { getCountryName } from '@/packages/lib/countries';

export function CountryRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { countryCode, locale } = useUser();

  return (
    <ListRow
      icon="earth-outline"
      title={t('settings.country.title')}
      description={countryCode ? getCountryName(countryCode, locale) : t('settings.country.none')}
      onPress={() => navigation.navigate('Country')}
    />
  );
}

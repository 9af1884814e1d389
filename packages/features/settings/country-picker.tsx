import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateUser, useUser } from '@/packages/api/queries/user';
import { EmptyState } from '@/packages/components/empty-state';
import { ListContent } from '@/packages/components/list-content';
import { RadioRow } from '@/packages/components/ui/radio-row';
import { SearchField } from '@/packages/components/ui/search-field';
import { Text } from '@/packages/components/ui/text';
import { searchCountries } from '@/packages/lib/countries';

interface CountryOption {
  code: string | null;
  name: string;
}

/** Without `searchText`, "Not shared" and the initially saved country come first. */
function useCountryOptions(searchText: string): CountryOption[] {
  const { t } = useTranslation();
  const { countryCode, locale } = useUser();
  const [initialCode] = useState(countryCode);
  const countries = useMemo(() => searchCountries(searchText, locale), [searchText, locale]);

  if (searchText.trim() !== '') return countries;
  return [
    { code: null, name: t('settings.country.none') },
    ...countries.filter(({ code }) => code === initialCode),
    ...countries.filter(({ code }) => code !== initialCode),
  ];
}

export function CountryPicker({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useUpdateUser();
  const [searchText, setSearchText] = useState('');
  const options = useCountryOptions(searchText);
  const selectedCode = updateUser.isPending ? updateUser.variables.countryCode : user.countryCode;

  return (
    <>
      <View className="px-5 pb-1 pt-2">
        <SearchField
          label={t('settings.country.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <ListContent
        data={options}
        refreshControl={undefined}
        initialNumToRender={16}
        keyExtractor={({ code }) => String(code)}
        ListHeaderComponent={
          <Text variant="caption" className="px-4 pb-3">
            {t('settings.country.hint')}
          </Text>
        }
        renderItem={({ item: { code, name } }) => (
          <RadioRow
            label={name}
            isSelected={code === selectedCode}
            onSelect={() => updateUser.mutate({ countryCode: code }, { onSuccess: onSaved })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            slime={{ ...user.slime, eyes: 'eyes_glasses' }}
            title={t('settings.country.noResultsTitle')}
            message={t('settings.country.noResultsMessage')}
          />
        }
      />
    </>
  );
}

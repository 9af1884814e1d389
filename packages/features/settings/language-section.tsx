import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '@/packages/api/queries/account';
import { useUser } from '@/packages/api/queries/user';
import type { Locale } from '@/packages/api/types';
import { Section } from '@/packages/components/ui/section';
import { SegmentedControl } from '@/packages/components/ui/segmented-control';

/** Each label is in its own language, so that it can be found from any other. */
const LANGUAGE_OPTIONS: { value: Locale; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'ko', label: '한국어' },
  { value: 'ja', label: '日本語' },
];

export function LanguageSection(): ReactNode {
  const { t, i18n } = useTranslation();
  const savedLocale = useUser().locale;
  const [locale, setLocale] = useSetting({
    savedValue: savedLocale,
    createUpdate: (value) => ({ locale: value }),
    onError: () => void i18n.changeLanguage(savedLocale),
  });

  function selectLocale(nextLocale: Locale): void {
    void i18n.changeLanguage(nextLocale);
    setLocale(nextLocale);
  }

  return (
    <Section title={t('settings.language')}>
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={locale}
        onChange={selectLocale}
      />
    </Section>
  );
}

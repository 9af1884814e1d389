import en from 'i18n-iso-countries/langs/en.json';
import ja from 'i18n-iso-countries/langs/ja.json';
import ko from 'i18n-iso-countries/langs/ko.json';

import type { Locale } from '@/packages/api/types';

import commonNames from './common-country-names.json';

type NamesByCode = Partial<Record<string, string | string[]>>;

const ISO_NAMES: Record<Locale, NamesByCode> = {
  en: en.countries,
  ko: ko.countries,
  ja: ja.countries,
};

/** Displayed where the package's name is formal, outdated or misspelled. Both are searchable. */
const COMMON_NAMES: Partial<Record<Locale, NamesByCode>> = commonNames;

const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

function listNames(code: string, locale: Locale): string[] {
  return [COMMON_NAMES[locale]?.[code] ?? [], ISO_NAMES[locale][code] ?? []].flat();
}

/** Removes differences of case, accents, width, kana script, spacing and punctuation. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\s.,'’・-]/g, '')
    .replace(/[ぁ-ゖ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    );
}

export function getCountryName(code: string, locale: Locale): string {
  return listNames(code, locale)[0] ?? code;
}

/**
 * Returns the countries whose name in `locale` or in English contains `searchText`, sorted by name.
 * Those whose displayed name starts with it come first.
 */
export function searchCountries(searchText: string, locale: Locale): Country[] {
  const normalizedText = normalizeSearchText(searchText);
  const collator = new Intl.Collator(locale);
  const getRank = ({ name }: Country): number =>
    normalizeSearchText(name).startsWith(normalizedText) ? 0 : 1;

  return Object.keys(ISO_NAMES.en)
    .filter((code) =>
      [...listNames(code, locale), ...listNames(code, 'en')].some((name) =>
        normalizeSearchText(name).includes(normalizedText),
      ),
    )
    .map((code) => ({ code, name: getCountryName(code, locale) }))
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || collator.compare(first.name, second.name),
    );
}
